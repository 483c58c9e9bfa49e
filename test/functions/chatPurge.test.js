import serverServices from '../../dev/standIns/serverServices.js';
import purgeMemberChats from '../../functions/chat/purgeMemberChats.js';
import { adminDb, readDocument } from '../support/admin.js';
import {
    createFriendsGroup,
    createGroup,
    listMessages,
    openDirectChat,
    readChat,
    sendPhoto,
    sendText,
} from '../support/chat.js';
import { listMediaIds } from '../support/media.js';

let ana, ben, groupId, directId;

async function dumpConversation(conversationId) {
    const results = await Promise.all(
        ['inboxEntries', 'messages', 'messageAttachments', 'presences'].map((collectionName) =>
            adminDb.collection(collectionName).where('conversationId', '==', conversationId).get(),
        ),
    );
    const documents = results.flatMap(({ docs }) => docs.map((snapshot) => snapshot.data()));
    return JSON.stringify([await readDocument(`conversations/${conversationId}`), documents]);
}

beforeAll(async () => {
    let cho;
    ({ ana, ben, cho } = await createFriendsGroup());
    [groupId, directId] = await Promise.all([createGroup(ana, [cho]), openDirectChat(ana, ben)]);
    await ana.call('chat', 'addGroupMembers', { conversationId: groupId, memberIds: [ben.id] });
    const { messageId } = await sendPhoto(ana, groupId, { viewOnce: true });
    await ben.call('chat', 'openViewOnce', { messageId, requestId: 'first' });
    await ben.call('chat', 'setReaction', { messageId, emoji: '🔥' });
    await Promise.all([
        sendPhoto(ben, groupId),
        sendText(ben, directId, 'Hi'),
        readChat(ben, groupId),
    ]);

    await purgeMemberChats(ben.id, { services: serverServices, now: Date.now() });
});

test("a purge leaves the member's id in no chat document", async () => {
    expect(await dumpConversation(groupId)).not.toContain(ben.id);
    expect(await dumpConversation(directId)).not.toContain(ben.id);
});

test("a purge removes the member's files", async () => {
    expect(await listMediaIds(ben)).toEqual([]);
});

test("a purge keeps the other members' messages in a group", async () => {
    expect((await listMessages(groupId)).at(-1)).toMatchObject({
        senderId: ana.id,
        viewOnce: true,
    });
});
