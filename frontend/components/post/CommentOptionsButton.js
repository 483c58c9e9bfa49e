/** The "more" button on a comment: delete one's own, remove one from one's post, or report it. */
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import deleteComment from '../../../backend/comments/deleteComment.js';
import runConfirmedAction from '../../helper/runConfirmedAction.js';
import useSession from '../../hooks/useSession.js';
import { colors } from '../../theme.js';
import OptionsButton from '../OptionsButton.js';
import { createReportOption } from '../report/safetyOptions.js';

export default function CommentOptionsButton({ comment, postAuthorId }) {
    const { userId } = useSession();
    const isOwn = comment.userId === userId;

    function confirmDelete() {
        runConfirmedAction({
            title: 'Delete this comment?',
            message: isOwn ? null : `${comment.author.handle} won't be told.`,
            confirmLabel: 'Delete',
            action: () => deleteComment(comment),
        });
    }

    const options = [
        (isOwn || postAuthorId === userId) && {
            icon: Trash,
            label: 'Delete comment',
            isDestructive: true,
            onPress: confirmDelete,
        },
        !isOwn &&
            createReportOption({
                title: 'Report comment',
                targetType: 'comment',
                targetId: comment.id,
                member: comment.author,
            }),
    ];
    return (
        <OptionsButton
            label={`Options for ${comment.author.handle}'s comment`}
            title="Comment options"
            options={options}
            iconSize={18}
            color={colors.secondaryText}
        />
    );
}
