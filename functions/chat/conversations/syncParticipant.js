/** Trigger: copies a changed name, photo or status (a ban or deletion) into the member's chats. */
import { chunk, isEqual } from 'es-toolkit';
import { toRecord } from '../../domain/records.js';
import { queryConversationsOf } from '../chatRefs.js';
import refreshInbox from '../inbox/refreshInbox.js';
import toParticipant from './toParticipant.js';
import updateConversation from './updateConversation.js';

const MAX_CONCURRENT_UPDATES = 20;

/** Reads the profile again, because events can arrive out of order. */
async function copyProfile(profileRef, conversationId, context) {
    await updateConversation(conversationId, async ({ participants }, transaction) => {
        const profile = toRecord(await transaction.get(profileRef));
        const changes = profile?.status === 'active' ? toParticipant(profile) : { isActive: false };
        return {
            participants: participants.map((participant) =>
                participant.id === profileRef.id ? { ...participant, ...changes } : participant,
            ),
        };
    });
    await refreshInbox({ conversationId }, context);
}

export default async function syncParticipant({ id, ref, before, after }, context) {
    if (!before || !after || isEqual(toParticipant(before), toParticipant(after))) return;
    const { docs } = await queryConversationsOf(id).select().get();
    for (const snapshots of chunk(docs, MAX_CONCURRENT_UPDATES)) {
        await Promise.all(snapshots.map((snapshot) => copyProfile(ref, snapshot.id, context)));
    }
}
