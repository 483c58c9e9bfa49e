/** Trigger: a block closes the pair's one-to-one chats and hides each from the other in groups. */
import { xor } from 'es-toolkit';
import { getPairId } from '../../domain/chat.js';
import { joinIds } from '../../domain/records.js';
import { db } from '../../runtime/firebase.js';
import runForEachDocument from '../../runtime/runForEachDocument.js';
import removeViewedAttachments from '../attachments/removeViewedAttachments.js';
import { queryConversationsOf } from '../chatRefs.js';
import refreshInbox from '../inbox/refreshInbox.js';
import updateConversation from './updateConversation.js';

/** Reads both blocks again, because events can arrive out of order. */
async function getBlockChanges({ kind, memberIds, blockedPairIds }, userIds, transaction) {
    const blockRefs = [userIds, userIds.toReversed()].map((ids) =>
        db.collection('blocks').doc(joinIds(...ids)),
    );
    const block = (await transaction.getAll(...blockRefs)).find(({ exists }) => exists);
    const pairId = getPairId(...userIds);
    if (Boolean(block) === blockedPairIds.includes(pairId)) return null;

    const changes = { blockedPairIds: xor(blockedPairIds, [pairId]) };
    if (!block || kind !== 'direct') return changes;
    // After an unblock, the next message is a request again.
    return { ...changes, pendingIds: memberIds, blockedAt: block.createTime.toMillis() };
}

export default async function syncBlock({ id: blockId }, context) {
    const userIds = blockId.split('_');
    const conversations = queryConversationsOf(userIds[0]).select('kind', 'participantIds');
    await runForEachDocument(conversations, async (snapshot) => {
        if (!snapshot.get('participantIds').includes(userIds[1])) return;
        await updateConversation(snapshot.id, (conversation, transaction) =>
            getBlockChanges(conversation, userIds, transaction),
        );
        if (snapshot.get('kind') === 'group') {
            await refreshInbox({ conversationId: snapshot.id }, context);
        }
        await removeViewedAttachments(snapshot.id, context);
    });
}
