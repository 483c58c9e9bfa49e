/** After a like is committed, creates the pair's one match and chat if the other likes back. */
import { GrpcStatus } from 'firebase-admin/firestore';
import createMatchConversation from '../../chat/createMatchConversation.js';
import { FORMAT_VERSION, joinIds, toRecord } from '../../domain/records.js';
import { db } from '../../runtime/firebase.js';
import getMatchRef from './getMatchRef.js';
import syncMatchActivity from './syncMatchActivity.js';

/** Returns whether the pair has a match document. */
async function commitMatch({ fromId, toId }, context) {
    const userIds = [fromId, toId].toSorted();
    try {
        return await db.runTransaction(async (transaction) => {
            const snapshots = await transaction.getAll(
                db.doc(`swipes/${joinIds(toId, fromId)}`),
                db.doc(`blocks/${joinIds(fromId, toId)}`),
                db.doc(`blocks/${joinIds(toId, fromId)}`),
                ...userIds.map((userId) => db.doc(`profiles/${userId}`)),
            );
            const [otherSwipe, ownBlock, otherBlock, ...profiles] = snapshots.map(toRecord);
            if (otherSwipe?.action !== 'like' || ownBlock || otherBlock) return false;

            transaction.create(getMatchRef(userIds), {
                v: FORMAT_VERSION,
                userIds,
                state: 'active',
                conversationId: createMatchConversation(transaction, profiles, context),
                createdAt: new Date(context.now),
            });
            return true;
        });
    } catch (error) {
        // A simultaneous or repeated like created it, and this transaction wrote nothing.
        if (error.code === GrpcStatus.ALREADY_EXISTS) return true;
        throw error;
    }
}

export default async function createMatchIfMutual(like, context) {
    if (!(await commitMatch(like, context))) return;
    const match = toRecord(await getMatchRef([like.fromId, like.toId]).get());
    await syncMatchActivity(match, context, { notifiedUserId: like.toId });
}
