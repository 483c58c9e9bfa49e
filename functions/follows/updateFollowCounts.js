/** Trigger: keeps both members' follower and following counts. */
import { db } from '../runtime/firebase.js';
import updateCounter from '../runtime/updateCounter.js';

export default async function updateFollowCounts({ before, after, changedAt }) {
    if (before?.status !== 'active' && after?.status !== 'active') return;
    const { followerId, targetId } = after ?? before;
    const activeFollows = db.collection('follows').where('status', '==', 'active');
    await Promise.all([
        updateCounter({
            ref: db.doc(`profiles/${targetId}`),
            field: 'followerCount',
            query: activeFollows.where('targetId', '==', targetId),
            banFlag: 'isFollowerBanned',
            changedAt,
        }),
        updateCounter({
            ref: db.doc(`profiles/${followerId}`),
            field: 'followingCount',
            query: activeFollows.where('followerId', '==', followerId),
            banFlag: 'isTargetBanned',
            changedAt,
        }),
    ]);
}
