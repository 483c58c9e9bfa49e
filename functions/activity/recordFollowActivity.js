/** Trigger: reports a request or a new follower to the target, and an approval to the follower. */
import loadRecord from '../runtime/loadRecord.js';
import recordActivity from './recordActivity.js';

const isRequested = (follow) => follow?.status === 'requested';
const isActive = (follow) => follow?.status === 'active';
const isApproved = (follow) => Boolean(follow?.approvedAt);

export default async function recordFollowActivity({ ref, before, after }, context) {
    const { followerId, targetId } = after ?? before;
    // A request to a public account is approved at once, and that change is reported instead.
    if (isRequested(after) && !(await loadRecord('profiles', targetId))?.isPrivate) return;

    const toTarget = { userId: targetId, actorId: followerId, sourcePath: ref.path };
    const toFollower = { userId: followerId, actorId: targetId, sourcePath: ref.path };
    const changedActivities = [
        { ...toTarget, kind: 'followRequest', isSourceActive: isRequested },
        { ...toTarget, kind: 'follow', isSourceActive: isActive, isSilent: isApproved(after) },
        { ...toFollower, kind: 'followApproval', isSourceActive: isApproved },
    ].filter(({ isSourceActive }) => isSourceActive(before) !== isSourceActive(after));
    await Promise.all(changedActivities.map((activity) => recordActivity(activity, context)));
}
