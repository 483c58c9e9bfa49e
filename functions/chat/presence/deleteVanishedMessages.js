/** Deletes the vanishing messages that both members have seen, once both have left the chat. */
import { isPresenceActive, shouldMessageVanish } from '../../domain/chat.js';
import { joinIds, toRecord } from '../../domain/records.js';
import loadRecord from '../../runtime/loadRecord.js';
import { queryByConversation } from '../chatRefs.js';

/**
 * @param departure The presence of the member who left. They may have returned since.
 * @param absentAt The latest time at which that member is known to have been absent.
 */
export default async function deleteVanishedMessages(
    departure,
    { now },
    absentAt = departure.heartbeatAt,
) {
    const { conversationId } = departure;
    const conversation = await loadRecord('conversations', conversationId);
    if (!conversation || conversation.kind === 'group') return;

    const otherId = conversation.memberIds.find((userId) => userId !== departure.userId);
    const [current, stored] = await Promise.all(
        [departure.userId, otherId].map((userId) =>
            loadRecord('presences', joinIds(conversationId, userId)),
        ),
    );
    const otherPresence = stored ?? {
        userId: otherId,
        isPresent: false,
        readAt: 0,
        heartbeatAt: 0,
    };
    const hasReturned = current !== null && isPresenceActive(current, now);
    if (isPresenceActive(otherPresence, now)) return;
    if (hasReturned && otherPresence.heartbeatAt > absentAt) return;

    const presences = [{ ...departure, isPresent: false }, otherPresence];
    const { docs } = await queryByConversation('messages', conversationId)
        .where('vanish', '==', true)
        .get();
    const deletions = docs
        .filter((snapshot) => shouldMessageVanish(toRecord(snapshot), presences, now))
        .map((snapshot) => snapshot.ref.delete());
    await Promise.all(deletions);
}
