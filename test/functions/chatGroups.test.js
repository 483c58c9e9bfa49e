import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { doc, getDoc } from 'firebase/firestore';
import updateConversation from '../../functions/chat/conversations/updateConversation.js';
import { readDocument } from '../support/admin.js';
import {
    createFriendsGroup,
    createGroup,
    getInboxEntryPath,
    listMessages,
    sendPhoto,
    sendText,
    waitForUnreadCount,
} from '../support/chat.js';
import { hasMedia } from '../support/media.js';
import { createMember, followMember, makeFriends } from '../support/members.js';
import { blockMember, listIds } from '../support/social.js';

const DENIED = { code: 'permission-denied' };

let ana, ben, cho, dev, followed;

const addMember = (conversationId, { id }) =>
    ana.call('chat', 'addGroupMembers', { conversationId, memberIds: [id] });
const leaveGroup = (member, conversationId) =>
    member.call('chat', 'leaveGroup', { conversationId });
const getMessage = (member, messageId) => getDoc(doc(member.db, `messages/${messageId}`));

/** Adds members who have no account, which is faster than signing up dozens. */
function fillGroup(conversationId, memberCount) {
    return updateConversation(conversationId, ({ memberIds, participants }) => {
        const addedIds = range(memberCount - memberIds.length).map(() => randomUUID());
        return {
            memberIds: [...memberIds, ...addedIds],
            participants: [...participants, ...addedIds.map((id) => ({ ...participants[0], id }))],
        };
    });
}

beforeAll(async () => {
    [{ ana, ben, cho }, dev, followed] = await Promise.all([
        createFriendsGroup(),
        createMember(),
        createMember(),
    ]);
    await Promise.all([makeFriends(ana, dev), followMember(ana, followed)]);
});

test('contacts are the members who follow back', async () => {
    const contactIds = await listIds(ana, 'chat', 'listContacts', { text: '' });
    expect(contactIds.sort()).toEqual([ben.id, cho.id, dev.id].sort());
});

test('a group cannot be created with someone who does not follow back', async () => {
    await expect(createGroup(ana, [ben, followed])).rejects.toThrow('friends and matches');
});

test('someone who does not follow back cannot be added', async () => {
    await expect(addMember(await createGroup(ana, [ben]), followed)).rejects.toThrow(
        'friends and matches',
    );
});

test('a repeated createGroup call announces one group', async () => {
    const input = { conversationId: randomUUID(), name: 'Rowers', memberIds: [ben.id] };
    await ana.call('chat', 'createGroup', input);
    await ana.call('chat', 'createGroup', input);
    expect(await listMessages(input.conversationId)).toMatchObject([{ event: 'created' }]);
});

test('a name is limited to 40 characters as people see them', async () => {
    await createGroup(ana, [ben], '🏋🏽‍♀️'.repeat(40));
    await expect(createGroup(ana, [ben], '🏋🏽‍♀️'.repeat(41))).rejects.toThrow('at most 40');
});

test('a rename reaches the other members', async () => {
    const conversationId = await createGroup(ana, [ben]);
    await ben.call('chat', 'renameGroup', { conversationId, name: ' Pull day ' });
    expect((await readDocument(getInboxEntryPath(ana, conversationId))).name).toBe('Pull day');
});

test('a non-member cannot rename a group', async () => {
    const conversationId = await createGroup(ana, [ben]);
    await expect(cho.call('chat', 'renameGroup', { conversationId, name: 'Mine' })).rejects.toThrow(
        'no longer available',
    );
});

test('of two simultaneous adds to a group of 49, the 51st member is refused', async () => {
    const conversationId = await createGroup(ana, [ben]);
    await fillGroup(conversationId, 49);
    const results = await Promise.allSettled([
        addMember(conversationId, cho),
        addMember(conversationId, dev),
    ]);
    const refusals = results.filter(({ status }) => status === 'rejected');
    expect(refusals.map(({ reason }) => reason.message)).toEqual([
        expect.stringContaining('up to 50 members'),
    ]);
    expect((await readDocument(`conversations/${conversationId}`)).memberIds).toHaveLength(50);
});

test('an added member reads only what is sent afterwards', async () => {
    const conversationId = await createGroup(ana, [ben]);
    const earlierId = await sendText(ana, conversationId, 'Before');
    await addMember(conversationId, cho);
    const laterId = await sendText(ana, conversationId, 'After');
    await expect(getMessage(cho, earlierId)).rejects.toMatchObject(DENIED);
    expect((await getMessage(cho, laterId)).get('body')).toBe('After');
});

test('someone who has left reads nothing further', async () => {
    const conversationId = await createGroup(ana, [ben]);
    await leaveGroup(ben, conversationId);
    const messageId = await sendText(ana, conversationId, 'After');
    await expect(getMessage(ben, messageId)).rejects.toMatchObject(DENIED);
});

test('the last member to leave deletes the group and its files', async () => {
    const conversationId = await createGroup(ana, [ben]);
    const { upload } = await sendPhoto(ana, conversationId);
    await leaveGroup(ana, conversationId);
    await leaveGroup(ben, conversationId);
    expect(await listMessages(conversationId)).toEqual([]);
    expect(await hasMedia(upload.id)).toBe(false);
});

describe('a block between two members of a group', () => {
    let group;

    async function listHiddenIds(conversationId) {
        const paths = [group.ana, group.ben, group.cho].map((member) =>
            getInboxEntryPath(member, conversationId),
        );
        return (await Promise.all(paths.map(readDocument))).map((entry) => entry.hiddenUserIds);
    }

    beforeAll(async () => {
        group = await createFriendsGroup();
        await sendText(group.cho, group.conversationId, 'From Cho');
        await waitForUnreadCount(group.ben, group.conversationId, 1);
        await blockMember(group.ben, group.cho);
        await waitForUnreadCount(group.ben, group.conversationId, 0);
    });

    test('hides each from the other, and from no one else', async () => {
        expect(await listHiddenIds(group.conversationId)).toEqual([
            [],
            [group.cho.id],
            [group.ben.id],
        ]);
    });

    test("removes the hidden member's name and text from the inbox entry", async () => {
        const { members, lastMessage } = await readDocument(
            getInboxEntryPath(group.ben, group.conversationId),
        );
        expect(members.map(({ name }) => name)).toEqual(['Ana']);
        expect(lastMessage.event).toBe('created');
    });

    test('also applies in a group that is created later', async () => {
        const conversationId = await createGroup(group.ana, [group.ben, group.cho]);
        expect(await listHiddenIds(conversationId)).toEqual([[], [group.cho.id], [group.ben.id]]);
    });
});
