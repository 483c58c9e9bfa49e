/** Changes a conversation and its inbox entries in one transaction. */
import { toRecord } from '../../domain/records.js';
import { db } from '../../runtime/firebase.js';
import { getConversationRef } from '../chatRefs.js';
import writeInboxEntries from '../inbox/writeInboxEntries.js';

/** Earlier messages are not unread for a new entry, and a new group member cannot read them. */
function buildNewEntryFields({ kind }, joinedAt) {
    return { readAt: joinedAt, ...(kind === 'group' && { historyStartsAt: new Date(joinedAt) }) };
}

/**
 * @param getChanges `(conversation, transaction)` returns the fields to change, or null for none.
 * @returns The changed conversation, or null if it is missing or unchanged.
 */
export default function updateConversation(conversationId, getChanges) {
    return db.runTransaction(async (transaction) => {
        const snapshot = await transaction.get(getConversationRef(conversationId));
        const before = toRecord(snapshot);
        const changes = before && (await getChanges(before, transaction));
        if (!changes) return null;

        const after = { ...before, ...changes };
        const participantIds = after.participants.map(({ id }) => id);
        transaction.update(snapshot.ref, { ...changes, participantIds });
        // readTime comes from the same clock as a message's createdAt.
        const newEntryFields = buildNewEntryFields(after, snapshot.readTime.toMillis());
        writeInboxEntries(transaction, { before, after, newEntryFields });
        return after;
    });
}
