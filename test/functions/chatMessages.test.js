import { range } from 'es-toolkit';
import serverServices from '../../dev/standIns/serverServices.js';
import acceptRequestOnFollow from '../../functions/chat/conversations/acceptRequestOnFollow.js';
import createMatchConversation from '../../functions/chat/createMatchConversation.js';
import refreshInbox from '../../functions/chat/inbox/refreshInbox.js';
import handleMessageChange from '../../functions/chat/messages/handleMessageChange.js';
import removeConversation from '../../functions/chat/removeConversation.js';
import { toRecord } from '../../functions/domain/records.js';
import { db } from '../../functions/runtime/firebase.js';
import loadRecords from '../../functions/runtime/loadRecords.js';
import { adminDb, readDocument, waitForDeletion, waitForDocument } from '../support/admin.js';
import buildOutboxEntry from '../support/buildOutboxEntry.js';
import {
    createFriendsChat,
    createGroup,
    getInboxEntryPath,
    listMessages,
    openDirectChat,
    readChat,
    sendPhoto,
    sendReaction,
    sendText,
    waitForUnreadCount,
} from '../support/chat.js';
import { hasMedia, listMediaIds } from '../support/media.js';
import { createMember, followMember } from '../support/members.js';
import { blockMember, unblockAll } from '../support/social.js';
import { readNotifications } from '../support/standIns.js';
import waitUntil from '../support/waitUntil.js';

const getContext = () => ({ services: serverServices, now: Date.now() });

async function listMessagePushes(member) {
    return (await readNotifications(member)).filter(({ kind }) => kind === 'message');
}

function waitForPush(member, body) {
    return waitUntil(async () => {
        const pushes = await listMessagePushes(member);
        return pushes.some((push) => push.body === body) && pushes;
    });
}

async function createRequest() {
    const [ana, ben] = await Promise.all([createMember(), createMember()]);
    const conversationId = await openDirectChat(ana, ben);
    await sendText(ana, conversationId, 'Hello');
    await waitForUnreadCount(ben, conversationId, 1);
    return { ana, ben, conversationId, entryPath: getInboxEntryPath(ben, conversationId) };
}

async function createMatchChat() {
    const [ana, ben] = await Promise.all([createMember(), createMember()]);
    const profiles = [...(await loadRecords('profiles', [ana.id, ben.id])).values()];
    const conversationId = await db.runTransaction(async (transaction) =>
        createMatchConversation(transaction, profiles, getContext()),
    );
    return { ana, ben, conversationId };
}

test('two members who tap Message at once get the same chat', async () => {
    const [ana, ben] = await Promise.all([createMember(), createMember()]);
    const ids = await Promise.all([openDirectChat(ana, ben), openDirectChat(ben, ana)]);
    const { docs } = await adminDb
        .collection('conversations')
        .where('memberIds', 'array-contains', ana.id)
        .get();
    expect(ids[0]).toBe(ids[1]);
    expect(docs.map(({ id }) => id)).toEqual([ids[0]]);
});

describe('the inbox entry', () => {
    test('counts each message of a burst once', async () => {
        const { ana, ben, conversationId } = await createFriendsChat();
        await Promise.all(range(12).map((index) => sendText(ana, conversationId, `Set ${index}`)));
        await sendText(ana, conversationId, 'Done');
        const entry = await waitForDocument(
            getInboxEntryPath(ben, conversationId),
            ({ lastMessage }) => lastMessage?.body === 'Done',
        );
        expect(entry.unreadCount).toBe(13);
    });

    test('has no unread messages once the chat is read', async () => {
        const { ana, ben, conversationId } = await createFriendsChat();
        await sendText(ana, conversationId, 'Hello');
        await waitForUnreadCount(ben, conversationId, 1);
        await readChat(ben, conversationId);
        expect((await waitForUnreadCount(ben, conversationId, 0)).lastMessage.body).toBe('Hello');
    });

    test("follows the other member's new name", async () => {
        const { ana, ben, conversationId } = await createFriendsChat();
        await adminDb.doc(`profiles/${ana.id}`).update({ name: 'Anna' });
        const entry = await waitForDocument(
            getInboxEntryPath(ben, conversationId),
            ({ members }) => members[0].name !== 'Ana',
        );
        expect(entry.members[0].name).toBe('Anna');
    });

    const setStatus = ({ id }, status) => adminDb.doc(`profiles/${id}`).update({ status });
    test.each([
        ['blocked', createFriendsChat, ({ ana, ben }) => blockMember(ben, ana)],
        ['banned', createFriendsChat, ({ ana }) => setStatus(ana, 'banned')],
        ['deleted', createFriendsChat, ({ ana }) => setStatus(ana, 'deleted')],
        [
            'unmatched',
            createMatchChat,
            ({ conversationId }) => removeConversation(conversationId, getContext()),
        ],
    ])('with two unread is removed when the sender is %s', async (_, createChat, separate) => {
        const chat = await createChat();
        const { ana, ben, conversationId } = chat;
        await Promise.all([
            sendText(ana, conversationId, 'One'),
            sendText(ana, conversationId, 'Two'),
        ]);
        await waitForUnreadCount(ben, conversationId, 2);
        await separate(chat);
        await waitForDeletion(getInboxEntryPath(ben, conversationId));
        await expect(sendText(ana, conversationId, 'Three')).rejects.toMatchObject({
            code: 'permission-denied',
        });
    });

    test('returns with its last message when a ban is reversed', async () => {
        const { ana, entryPath } = await createRequest();
        await setStatus(ana, 'banned');
        await waitForDeletion(entryPath);
        await setStatus(ana, 'active');
        const entry = await waitForDocument(entryPath, ({ lastMessage }) => lastMessage);
        expect(entry).toMatchObject({ unreadCount: 0, lastMessage: { body: 'Hello' } });
    });
});

describe('pushes', () => {
    test('a repeated trigger sends no second push', async () => {
        const { ana, ben, conversationId } = await createFriendsChat();
        await sendText(ana, conversationId, 'Legs at six?');
        await waitForPush(ben, 'Legs at six?');
        await refreshInbox({ conversationId }, getContext());
        expect(await listMessagePushes(ben)).toEqual([
            {
                kind: 'message',
                title: 'Ana',
                body: 'Legs at six?',
                path: `/chat/${conversationId}`,
            },
        ]);
    });

    test('a muted chat sends none', async () => {
        const { ana, ben, conversationId } = await createFriendsChat();
        const setMuted = (isMuted) => ben.call('chat', 'setMuted', { conversationId, isMuted });
        await setMuted(true);
        await sendText(ana, conversationId, 'While muted');
        await waitForUnreadCount(ben, conversationId, 1);
        await setMuted(false);
        await sendText(ana, conversationId, 'After unmuting');
        expect(await waitForPush(ben, 'After unmuting')).toHaveLength(1);
    });

    test('a request sends none until it is accepted', async () => {
        const { ana, ben, conversationId } = await createRequest();
        await ben.call('chat', 'acceptRequest', { conversationId });
        await sendText(ana, conversationId, 'After accepting');
        expect(await waitForPush(ben, 'After accepting')).toHaveLength(1);
    });
});

describe('a first message from someone the recipient does not follow', () => {
    test('is a request for the recipient only', async () => {
        const { ana, conversationId, entryPath } = await createRequest();
        expect((await readDocument(entryPath)).isRequest).toBe(true);
        expect((await readDocument(getInboxEntryPath(ana, conversationId))).isRequest).toBe(false);
    });

    test('cannot be followed by a photo', async () => {
        const { ana, conversationId } = await createRequest();
        await expect(sendPhoto(ana, conversationId)).rejects.toThrow('You can only send text');
    });

    test.each([
        ['replying', ({ ben, conversationId }) => sendText(ben, conversationId, 'Hi')],
        ['following', ({ ana, ben }) => followMember(ben, ana)],
    ])('is accepted by %s', async (_, accept) => {
        const request = await createRequest();
        await accept(request);
        await waitForDocument(request.entryPath, ({ isRequest }) => !isRequest);
        const senderEntry = await readDocument(
            getInboxEntryPath(request.ana, request.conversationId),
        );
        expect(senderEntry.isTextOnly).toBe(false);
    });

    test('stays out of the Inbox once it is deleted', async () => {
        const { ben, conversationId, entryPath } = await createRequest();
        await ben.call('chat', 'deleteRequest', { conversationId });
        await refreshInbox({ conversationId }, getContext());
        expect(await readDocument(entryPath)).not.toHaveProperty('activityAt');
    });
});

describe("friends' chat after a block and an unblock", () => {
    let ana, ben, entryPath, followChange, messageChange;

    async function buildCreateChange(path) {
        const snapshot = await db.doc(path).get();
        const { id, ref, updateTime } = snapshot;
        return { id, ref, before: null, after: toRecord(snapshot), changedAt: updateTime };
    }

    beforeAll(async () => {
        const chat = await createFriendsChat();
        ({ ana, ben } = chat);
        entryPath = getInboxEntryPath(ben, chat.conversationId);
        const messageId = await sendText(ben, chat.conversationId, 'Hi');
        messageChange = await buildCreateChange(`messages/${messageId}`);
        followChange = await buildCreateChange(`follows/${ben.id}_${ana.id}`);
    });
    beforeEach(async () => {
        await blockMember(ben, ana);
        await waitForDeletion(entryPath);
        await unblockAll(ben);
        await waitForDocument(entryPath);
    });

    test('is a request again', async () => {
        expect((await readDocument(entryPath)).isRequest).toBe(true);
    });

    test('is not accepted by a late event for a follow from before the block', async () => {
        await acceptRequestOnFollow(followChange);
        expect((await readDocument(entryPath)).isRequest).toBe(true);
    });

    test('is not accepted by a late event for a message from before the block', async () => {
        await handleMessageChange(messageChange, getContext());
        expect((await readDocument(entryPath)).isRequest).toBe(true);
    });

    test('is accepted by a new follow', async () => {
        await followMember(ben, ana);
        const entry = await waitForDocument(entryPath, ({ isRequest }) => !isRequest);
        expect(entry.isRequest).toBe(false);
    });
});

describe('a message', () => {
    let ana, ben, conversationId, messageId;
    const readMessage = () => readDocument(`messages/${messageId}`);
    const setReaction = (member, emoji) => sendReaction(member, { messageId, emoji });

    beforeAll(async () => {
        ({ ana, ben, conversationId } = await createFriendsChat());
    });
    beforeEach(async () => {
        messageId = await sendText(ana, conversationId, 'New record');
    });

    test('keeps one reaction for each member', async () => {
        await Promise.all([setReaction(ana, '🔥'), setReaction(ben, '🔥')]);
        await setReaction(ben, '💪');
        expect((await readMessage()).reactions).toEqual({ [ana.id]: '🔥', [ben.id]: '💪' });
    });

    test('loses a reaction that is removed', async () => {
        await setReaction(ben, '💪');
        await setReaction(ben, null);
        expect((await readMessage()).reactions).toEqual({});
    });

    test('ignores a reaction that arrives after the one that replaced it', async () => {
        const entry = buildOutboxEntry(ben);
        await sendReaction(ben, { messageId, emoji: '💪', entry: { ...entry, sequence: 2 } });
        await sendReaction(ben, { messageId, emoji: '🔥', entry });
        expect((await readMessage()).reactions).toEqual({ [ben.id]: '💪' });
    });

    test("ignores a reaction under another member's receipt", async () => {
        const entry = buildOutboxEntry(ben);
        await sendReaction(ben, { messageId, emoji: '💪', entry });
        await sendReaction(ana, { messageId, emoji: '🔥', entry: { ...entry, sequence: 2 } });
        expect((await readMessage()).reactions).toEqual({ [ben.id]: '💪' });
    });

    test('gets no reaction from a non-member', async () => {
        await setReaction(await createMember(), '💪');
        expect((await readMessage()).reactions).toBeUndefined();
    });

    test('cannot be unsent by its recipient', async () => {
        await expect(ben.call('chat', 'unsendMessage', { messageId })).rejects.toThrow(
            'your own messages',
        );
    });

    test('leaves no text in the chat or the Inbox once unsent', async () => {
        await ana.call('chat', 'unsendMessage', { messageId });
        const entry = await waitForDocument(
            getInboxEntryPath(ben, conversationId),
            ({ lastMessage }) => lastMessage?.deletedAt,
        );
        expect(JSON.stringify([entry, await readMessage()])).not.toContain('New record');
    });

    test('is deleted when it exceeds 2,000 characters', async () => {
        const longMessageId = await sendText(ana, conversationId, 'x'.repeat(2001));
        await waitForDeletion(`messages/${longMessageId}`);
        expect((await listMessages(conversationId)).at(-1).id).toBe(messageId);
    });

    test('cannot be reported by a non-member', async () => {
        const report = { targetType: 'message', targetId: messageId, reason: 'spam' };
        await expect(
            (await createMember()).call('moderation', 'submitReport', report),
        ).rejects.toThrow('no longer available');
    });
});

describe("a match's chat", () => {
    test('is removed with its messages and files', async () => {
        const { ana, conversationId } = await createMatchChat();
        await sendPhoto(ana, conversationId);
        await removeConversation(conversationId, getContext());
        expect(await listMessages(conversationId)).toEqual([]);
        expect(await listMediaIds(ana)).toEqual([]);
    });

    test("is removed without the pair's direct chat", async () => {
        const { ana, ben, conversationId } = await createMatchChat();
        await followMember(ben, ana);
        const directId = await openDirectChat(ana, ben);
        const { upload } = await sendPhoto(ana, directId);
        await removeConversation(conversationId, getContext());
        expect(await listMessages(directId)).toHaveLength(1);
        expect(await hasMedia(upload.id)).toBe(true);
    });

    test('lets the pair add each other to a group', async () => {
        const { ana, ben } = await createMatchChat();
        const groupId = await createGroup(ana, [ben]);
        expect((await readDocument(`conversations/${groupId}`)).memberIds).toEqual([
            ana.id,
            ben.id,
        ]);
    });
});
