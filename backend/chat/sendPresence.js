/** Writes the member's presence document for one conversation. */
import { joinIds } from '../../functions/domain/records.js';
import setRecord from '../firebase/setRecord.js';

export default async function sendPresence(entry) {
    const { id: conversationId, userId, payload } = entry;
    const presence = { ...payload, conversationId, userId };
    try {
        await setRecord(`presences/${joinIds(conversationId, userId)}`, presence, {
            entry,
            timestampField: 'heartbeatAt',
        });
    } catch (error) {
        // A denial means that the member is no longer in the chat, so there is nothing to record.
        if (error.code !== 'permission-denied') throw error;
    }
}
