/** Erases a member from every chat, for account deletion. Safe to rerun after a failure. */
import { without } from 'es-toolkit';
import { FieldPath, FieldValue } from 'firebase-admin/firestore';
import deleteByQuery from '../runtime/deleteByQuery.js';
import { db } from '../runtime/firebase.js';
import { ignoreConflict } from '../runtime/writeConflicts.js';
import removeAttachment from './attachments/removeAttachment.js';
import { getAttachmentRef, queryConversationsOf } from './chatRefs.js';
import updateConversation from './conversations/updateConversation.js';
import refreshInbox from './inbox/refreshInbox.js';
import removeConversation from './removeConversation.js';

const BATCH_SIZE = 100;

/** `eraseDocument` must make its document stop matching `query`. */
async function eraseEach(query, eraseDocument) {
    let docs;
    do {
        ({ docs } = await query.limit(BATCH_SIZE).get());
        await Promise.all(docs.map(eraseDocument));
    } while (docs.length === BATCH_SIZE);
}

function eraseFromOtherMessages(userId) {
    const queryMessages = (field) =>
        db.collection('messages').where(field, 'array-contains', userId);
    const removal = FieldValue.arrayRemove(userId);
    return Promise.all([
        eraseEach(queryMessages('subjectIds'), ({ ref }) => ref.update({ subjectIds: removal })),
        eraseEach(queryMessages('reactorIds'), ({ ref }) =>
            ref.update(
                'reactorIds',
                removal,
                new FieldPath('reactions', userId),
                FieldValue.delete(),
            ),
        ),
        eraseEach(queryMessages('viewedBy'), async ({ id, ref }) => {
            await getAttachmentRef(id)
                .update(new FieldPath('claims', userId), FieldValue.delete())
                .catch(ignoreConflict);
            await ref.update({ viewedBy: removal });
        }),
    ]);
}

async function eraseFromConversation(snapshot, userId, context) {
    const hasOtherMembers = without(snapshot.get('memberIds'), userId).length > 0;
    if (snapshot.get('kind') !== 'group' || !hasOtherMembers) {
        await removeConversation(snapshot.id, context);
        return;
    }
    await updateConversation(snapshot.id, ({ memberIds, participants, blockedPairIds }) => ({
        memberIds: without(memberIds, userId),
        participants: participants.filter(({ id }) => id !== userId),
        blockedPairIds: blockedPairIds.filter((pairId) => !pairId.split('_').includes(userId)),
    }));
    await refreshInbox({ conversationId: snapshot.id }, context);
}

export default async function purgeMemberChats(userId, context) {
    const queryOwn = (collectionName, field) =>
        db.collection(collectionName).where(field, '==', userId);
    await eraseEach(queryOwn('messageAttachments', 'senderId'), ({ id }) =>
        removeAttachment(id, context),
    );
    await deleteByQuery(queryOwn('messages', 'senderId'));
    await deleteByQuery(queryOwn('presences', 'userId'));
    await eraseFromOtherMessages(userId);
    await eraseEach(queryConversationsOf(userId), (snapshot) =>
        eraseFromConversation(snapshot, userId, context),
    );
}
