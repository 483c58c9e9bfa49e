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
    const isBlocked = (await transaction.getAll(...blockRefs)).some((block) => block.exists);
    const pairId = getPairId(...userIds);
    if (isBlocked === blockedPairIds.includes(pairId)) return null;

    return {
        blockedPairIds: xor(blockedPairIds, [pairId]),
        // After an unblock, the next message is a request again.
        ...(kind === 'direct' && { pendingIds: memberIds }),
    };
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
