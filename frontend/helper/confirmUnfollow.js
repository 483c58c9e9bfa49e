/** Asks, then unfollows a member. */
import setFollowing from '../../backend/follows/setFollowing.js';
import runConfirmedAction from './runConfirmedAction.js';

export default function confirmUnfollow({ id, handle, isPrivate }) {
    return runConfirmedAction({
        title: `Unfollow ${handle}?`,
        message: isPrivate
            ? "Their account is private, so you'll have to ask to see their posts again."
            : 'Their posts will leave your feed.',
        confirmLabel: 'Unfollow',
        action: () => setFollowing(id, false),
    });
}
