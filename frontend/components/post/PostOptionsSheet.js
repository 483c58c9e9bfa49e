/** What the viewer can do with a post: edit or delete their own; unfollow or report another's. */
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import Link21 from 'iconsax-react-nativejs/dist/esm/Link21';
import TagCross from 'iconsax-react-nativejs/dist/esm/TagCross';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import UserMinus from 'iconsax-react-nativejs/dist/esm/UserMinus';
import deleteOwnPost from '../../../backend/posts/deleteOwnPost.js';
import removeOwnTag from '../../../backend/posts/removeOwnTag.js';
import getProfileQuery from '../../../backend/profiles/getProfileQuery.js';
import { getPostPath } from '../../../functions/domain/paths.js';
import confirmUnfollow from '../../helper/confirmUnfollow.js';
import copyLink from '../../helper/copyLink.js';
import runConfirmedAction from '../../helper/runConfirmedAction.js';
import useFollowStatus from '../../hooks/useFollowStatus.js';
import useLiveQuery from '../../hooks/useLiveQuery.js';
import useSession from '../../hooks/useSession.js';
import OptionsSheet from '../OptionsSheet.js';
import { createReportOption } from '../report/safetyOptions.js';
import EditCaptionSheet from './EditCaptionSheet.js';
import listGymOptions from './listGymOptions.js';

function confirmDeletePost(postId) {
    return runConfirmedAction({
        title: 'Delete this post?',
        message: "Its photos, videos, likes and comments go with it. Your streak won't change.",
        confirmLabel: 'Delete',
        action: () => deleteOwnPost(postId),
        successMessage: 'Post deleted.',
    });
}

function confirmRemoveTag(postId) {
    return runConfirmedAction({
        title: 'Remove your tag?',
        message: "You can't be tagged in this post again.",
        confirmLabel: 'Remove',
        action: () => removeOwnTag(postId),
        successMessage: 'Tag removed.',
    });
}

export default function PostOptionsSheet({ post, onClose }) {
    const { userId } = useSession();
    const author = useLiveQuery(getProfileQuery(post.authorId)).data ?? post.author;
    const isFollowing = useFollowStatus(author) === 'active';
    const isOwn = post.authorId === userId;

    // Unfollow is first: it can load late, and a row added at the top moves no other row.
    const options = [
        isFollowing && {
            icon: UserMinus,
            label: `Unfollow ${author.handle}`,
            onPress: () => confirmUnfollow(author),
        },
        isOwn && {
            icon: Edit2,
            label: 'Edit caption',
            renderSheet: () => <EditCaptionSheet post={post} onClose={onClose} />,
        },
        { icon: Link21, label: 'Copy link', onPress: () => copyLink(getPostPath(post.id)) },
        post.taggedUserIds.includes(userId) && {
            icon: TagCross,
            label: 'Remove my tag',
            onPress: () => confirmRemoveTag(post.id),
        },
        ...listGymOptions(post, userId),
        isOwn && {
            icon: Trash,
            label: 'Delete post',
            isDestructive: true,
            onPress: () => confirmDeletePost(post.id),
        },
        !isOwn &&
            createReportOption({
                title: 'Report post',
                targetType: 'post',
                targetId: post.id,
                member: post.author,
            }),
    ];
    return <OptionsSheet isOpen title="Post options" options={options} onClose={onClose} />;
}
