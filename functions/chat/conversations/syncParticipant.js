/** Trigger: copies a changed name, photo or status (a ban or deletion) into the member's chats. */
import { isEqual } from 'es-toolkit';
import { toRecord } from '../../domain/records.js';
import runForEachDocument from '../../runtime/runForEachDocument.js';
import { queryConversationsOf } from '../chatRefs.js';
import refreshInbox from '../inbox/refreshInbox.js';
import toParticipant from './toParticipant.js';
import updateConversation from './updateConversation.js';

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
    await runForEachDocument(queryConversationsOf(id).select(), (conversation) =>
        copyProfile(ref, conversation.id, context),
    );
}
