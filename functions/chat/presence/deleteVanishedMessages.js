/** Deletes the vanishing messages that both members have seen, once both have left the chat. */
import { isPresenceActive, shouldMessageVanish } from '../../domain/chat.js';
import { joinIds, toRecord } from '../../domain/records.js';
import loadRecord from '../../runtime/loadRecord.js';
import { queryByConversation } from '../chatRefs.js';

/** @param departure The presence of the member who has just left. */
export default async function deleteVanishedMessages(departure, { now }) {
    const { conversationId } = departure;
    const conversation = await loadRecord('conversations', conversationId);
    if (!conversation || conversation.kind === 'group') return;

    const otherId = conversation.memberIds.find((userId) => userId !== departure.userId);
    const stored = await loadRecord('presences', joinIds(conversationId, otherId));
    const otherPresence = stored ?? { userId: otherId, isPresent: false, readAt: 0 };
    if (isPresenceActive(otherPresence, now)) return;

    const presences = [{ ...departure, isPresent: false }, otherPresence];
    const { docs } = await queryByConversation('messages', conversationId)
        .where('vanish', '==', true)
        .get();
    const deletions = docs
        .filter((snapshot) => shouldMessageVanish(toRecord(snapshot), presences, now))
        .map((snapshot) => snapshot.ref.delete());
    await Promise.all(deletions);
}
