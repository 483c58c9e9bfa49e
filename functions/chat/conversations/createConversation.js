/** Writes a new conversation and its inbox entries. It reads nothing through `transaction`. */
import { FORMAT_VERSION } from '../../domain/records.js';
import { getConversationRef } from '../chatRefs.js';
import writeInboxEntries from '../inbox/writeInboxEntries.js';
import toParticipant from './toParticipant.js';

export default function createConversation(transaction, { id, profiles, ...fields }, now) {
    const memberIds = profiles.map((profile) => profile.id);
    const conversation = {
        v: FORMAT_VERSION,
        name: null,
        vanish: false,
        pendingIds: [],
        blockedPairIds: [],
        memberIds,
        participantIds: memberIds,
        participants: profiles.map(toParticipant),
        createdAt: new Date(now),
        ...fields,
    };
    transaction.create(getConversationRef(id), conversation);

    // The Inbox orders by activityAt, so a direct chat is unlisted until its first message.
    const newEntryFields = conversation.kind === 'direct' ? {} : { activityAt: new Date(now) };
    writeInboxEntries(transaction, {
        before: null,
        after: { ...conversation, id },
        newEntryFields,
    });
}
