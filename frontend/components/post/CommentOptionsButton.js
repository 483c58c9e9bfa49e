/** The "more" button on a comment: delete one's own, remove one from one's post, or report it. */
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import More from 'iconsax-react-nativejs/dist/esm/More';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import { useState } from 'react';
import deleteComment from '../../../backend/comments/deleteComment.js';
import runConfirmedAction from '../../helper/runConfirmedAction.js';
import useSession from '../../hooks/useSession.js';
import { colors } from '../../theme.js';
import IconButton from '../IconButton.js';
import OptionsSheet from '../OptionsSheet.js';
import ReportSheet from '../report/ReportSheet.js';

export default function CommentOptionsButton({ comment, postAuthorId }) {
    const { userId } = useSession();
    const [sheetName, setSheetName] = useState(null);
    const closeSheet = () => setSheetName(null);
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
        !isOwn && {
            icon: Flag,
            label: 'Report',
            isDestructive: true,
            onPress: () => setSheetName('report'),
        },
    ];
    return (
        <>
            <IconButton
                icon={More}
                iconSize={18}
                color={colors.secondaryText}
                label={`Options for ${comment.author.handle}'s comment`}
                onPress={() => setSheetName('options')}
            />
            <OptionsSheet
                isOpen={sheetName === 'options'}
                title="Comment options"
                options={options}
                onClose={closeSheet}
            />
            {sheetName === 'report' && (
                <ReportSheet
                    title="Report comment"
                    targetType="comment"
                    targetId={comment.id}
                    member={comment.author}
                    onClose={closeSheet}
                />
            )}
        </>
    );
}
