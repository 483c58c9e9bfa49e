/** Trigger: a block between a gym and a member ends their collaboration, affiliation, tags and check-in. */
import listDirections from '../blocks/listDirections.js';
import loadCurrentBlock from '../blocks/loadCurrentBlock.js';
import { db } from '../runtime/firebase.js';
import loadRecords from '../runtime/loadRecords.js';
import updateByQuery from '../runtime/updateByQuery.js';
import closeCheckIn from './checkIns/closeCheckIn.js';
import deleteCollaboration from './collaborations/deleteCollaboration.js';
import removeAffiliation from './trainers/removeAffiliation.js';

function unlinkMember(gymId, userId, context) {
    const taggingPosts = db
        .collection('posts')
        .where('authorId', '==', userId)
        .where('gymId', '==', gymId);
    return Promise.all([
        deleteCollaboration(gymId, userId, context),
        db.runTransaction((transaction) =>
            removeAffiliation(transaction, { gymId, trainerId: userId }),
        ),
        updateByQuery(taggingPosts, { gymId: null, gymName: null }),
        closeCheckIn(userId, context.now, (checkIn) => checkIn.gymId === gymId),
    ]);
}

export default async function unlinkBlockedGym(change, context) {
    const block = await loadCurrentBlock(change);
    if (!block) return;
    const gyms = await loadRecords('gyms', [block.blockerId, block.blockedId]);
    for (const [gymId, userId] of listDirections(block)) {
        if (gyms.has(gymId)) await unlinkMember(gymId, userId, context);
    }
}
