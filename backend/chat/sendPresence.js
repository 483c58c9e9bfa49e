/** Writes the member's presence document for one conversation. */
import { serverTimestamp } from 'firebase/firestore';
import { FORMAT_VERSION, joinIds } from '../../functions/domain/records.js';
import commitWrites from '../firebase/commitWrites.js';
import getDocumentRef from '../firebase/getDocumentRef.js';

export default async function sendPresence({ id: conversationId, userId, payload }) {
    const ref = getDocumentRef(`presences/${joinIds(conversationId, userId)}`);
    const presence = {
        ...payload,
        v: FORMAT_VERSION,
        conversationId,
        userId,
        heartbeatAt: serverTimestamp(),
    };
    try {
        await commitWrites((transaction) => transaction.set(ref, presence));
    } catch (error) {
        // A denial means that the member is no longer in the chat, so there is nothing to record.
        if (error.code !== 'permission-denied') throw error;
    }
}
