import {
    collection,
    deleteDoc,
    doc,
    getDoc,
    getDocs,
    orderBy,
    query,
    serverTimestamp,
    setDoc,
    updateDoc,
    where,
} from 'firebase/firestore';
import { buildMessage } from '../../functions/domain/chat.js';
import {
    assertFails,
    assertSucceeds,
    buildNewDocument,
    getDb,
    seedDocuments,
    seedMember,
} from '../support/rules.js';

const SENT_AT = new Date(1000);
const JOINED_AT = new Date(2000);
const PHOTO = { id: 'file', thumbnailId: 'thumbnail', width: 4, height: 5 };
const OUTSIDERS = [
    ['a non-member', 'stranger'],
    ['someone who left', 'former'],
    ['a banned member', 'banned'],
    ['a signed-out client', null],
];

function buildEntry(conversationId, userId, fields) {
    const entry = {
        conversationId,
        userId,
        kind: 'group',
        members: [],
        isTextOnly: false,
        isMuted: false,
        unreadCount: 1,
        historyStartsAt: new Date(0),
        ...fields,
    };
    return { [`inboxEntries/${conversationId}_${userId}`]: entry };
}

function createMessage(userId, fields, id = 'new') {
    const message = buildMessage({
        conversationId: 'group',
        senderId: userId,
        body: 'Hi',
        ...fields,
    });
    return setDoc(doc(getDb(userId), `messages/${id}`), buildNewDocument(message));
}

function listMessages(userId, startsAt = new Date(0)) {
    const filters = [where('conversationId', '==', 'group'), where('createdAt', '>=', startsAt)];
    return getDocs(
        query(collection(getDb(userId), 'messages'), ...filters, orderBy('createdAt', 'desc')),
    );
}

function writePresence(userId, fields, id = `group_${userId}`) {
    const presence = {
        v: 1,
        conversationId: 'group',
        userId,
        isPresent: true,
        heartbeatAt: serverTimestamp(),
        readAt: 1000,
        ...fields,
    };
    return setDoc(doc(getDb(userId), `presences/${id}`), presence);
}

function listWhere(userId, collectionName, field, value) {
    return getDocs(query(collection(getDb(userId), collectionName), where(field, '==', value)));
}

beforeEach(async () => {
    await Promise.all([
        ...['ana', 'ben', 'newcomer', 'stranger', 'former'].map((userId) => seedMember(userId)),
        seedMember('banned', { status: 'banned' }),
        seedDocuments({
            'conversations/group': {
                kind: 'group',
                memberIds: ['ana', 'ben', 'newcomer', 'banned'],
            },
            ...buildEntry('group', 'ana'),
            ...buildEntry('group', 'ben'),
            ...buildEntry('group', 'banned'),
            ...buildEntry('group', 'newcomer', { historyStartsAt: JOINED_AT }),
            ...buildEntry('direct', 'ana', { kind: 'direct', members: [{ id: 'ben' }] }),
            ...buildEntry('request', 'ana', {
                kind: 'direct',
                members: [{ id: 'ben' }],
                isTextOnly: true,
            }),
            'messages/by-ana': {
                conversationId: 'group',
                senderId: 'ana',
                body: 'Hi',
                createdAt: SENT_AT,
            },
            'messages/by-former': {
                conversationId: 'group',
                senderId: 'former',
                body: 'Bye',
                createdAt: SENT_AT,
            },
            'messageAttachments/new': {
                conversationId: 'group',
                senderId: 'ana',
                type: 'photo',
                media: PHOTO,
            },
            'posts/story-by-ben': { type: 'story', authorId: 'ben' },
            'posts/story-by-ana': { type: 'story', authorId: 'ana' },
        }),
    ]);
});

describe('reading messages', () => {
    test('a member lists them', () => assertSucceeds(listMessages('ben')));

    test.each(OUTSIDERS)('%s cannot list them', (_, userId) => assertFails(listMessages(userId)));

    test.each(OUTSIDERS)('%s cannot get one', (_, userId) =>
        assertFails(getDoc(doc(getDb(userId), 'messages/by-former'))),
    );

    test('a new member lists those sent since they joined', () =>
        assertSucceeds(listMessages('newcomer', JOINED_AT)));

    test('a new member cannot list earlier ones', () => assertFails(listMessages('newcomer')));
});

describe('creating a message', () => {
    const photoFields = { kind: 'media', body: '', media: PHOTO };

    test.each([
        ['text', {}],
        ['a reply', { replyToId: 'by-former' }],
        ['a shared post', { kind: 'reel_share', postId: 'post' }],
        ['a photo that the server checked', photoFields],
        ['a vanishing message in a direct chat', { conversationId: 'direct', vanish: true }],
        ['text as a request', { conversationId: 'request' }],
        [
            'a story reply as a request',
            { conversationId: 'request', kind: 'story_reply', postId: 'story-by-ben' },
        ],
    ])('a member sends %s', (_, fields) => assertSucceeds(createMessage('ana', fields)));

    test.each(OUTSIDERS)('%s cannot send', (_, userId) => assertFails(createMessage(userId)));

    test.each([
        ['a forged senderId', { senderId: 'ben' }],
        ['an extra key', { isPinned: true }],
        ['the server-only reactions', { reactions: { ben: '💪' } }],
        ['the server-only viewedBy', { viewedBy: ['ben'] }],
        ['the server-only kind "notice"', { kind: 'notice' }],
        ["the phone's own time", { createdAt: SENT_AT }],
        ['blank text', { body: '  ' }],
        ['oversized text', { body: 'x'.repeat(32_001) }],
        ['media on a text message', { media: PHOTO }],
        [
            'media that differs from what the server checked',
            { ...photoFields, media: { ...PHOTO, id: 'other' } },
        ],
        ['a file id on a view-once message', { ...photoFields, viewOnce: true }],
        ['a vanishing message in a group', { vanish: true }],
        [
            'a shared post as a request',
            { conversationId: 'request', kind: 'reel_share', postId: 'post' },
        ],
        [
            "a reply to a story that is not the recipient's",
            { conversationId: 'request', kind: 'story_reply', postId: 'story-by-ana' },
        ],
    ])('%s is denied', (_, fields) => assertFails(createMessage('ana', fields)));

    test('media without an attachment is denied', () =>
        assertFails(createMessage('ana', photoFields, 'unchecked')));

    test("another member's attachment is denied", () =>
        assertFails(createMessage('ben', photoFields)));

    test('a block applies before the inbox entry is removed', async () => {
        await seedDocuments({ 'blocks/ben_ana': { blockerId: 'ben', blockedId: 'ana' } });
        await assertFails(createMessage('ana', { conversationId: 'direct' }));
    });
});

describe.each([
    ['its sender', 'ana'],
    ['another member', 'ben'],
])('a stored message, as %s', (_, userId) => {
    const getRef = () => doc(getDb(userId), 'messages/by-ana');

    test.each([{ body: 'Edited' }, { reactions: { ben: '💪' } }, { viewedBy: [] }])(
        'cannot be updated with %j',
        (changes) => assertFails(updateDoc(getRef(), changes)),
    );

    test('cannot be deleted', () => assertFails(deleteDoc(getRef())));
});

describe('inbox entries', () => {
    const getRef = (userId) => doc(getDb(userId), 'inboxEntries/group_ana');

    test('the owner lists theirs', () =>
        assertSucceeds(listWhere('ana', 'inboxEntries', 'userId', 'ana')));

    test.each(['ben', null])('%s cannot read it', (userId) => assertFails(getDoc(getRef(userId))));

    test('another member cannot mute it', () =>
        assertFails(updateDoc(getRef('ben'), { isMuted: true })));

    test.each([{ unreadCount: 0 }, { historyStartsAt: SENT_AT }, { isMuted: true }, { extra: 1 }])(
        'the owner cannot write %j',
        (changes) => assertFails(updateDoc(getRef('ana'), changes)),
    );

    test('a non-member cannot create their own', () => {
        const [[path, entry]] = Object.entries(buildEntry('group', 'stranger'));
        return assertFails(setDoc(doc(getDb('stranger'), path), entry));
    });
});

describe('presences', () => {
    test('a member writes their own', () => assertSucceeds(writePresence('ana')));

    test("a member lists their chat's", () =>
        assertSucceeds(listWhere('ben', 'presences', 'conversationId', 'group')));

    test.each(OUTSIDERS)('%s cannot write one', (_, userId) => assertFails(writePresence(userId)));

    test.each(OUTSIDERS)('%s cannot list them', (_, userId) =>
        assertFails(listWhere(userId, 'presences', 'conversationId', 'group')),
    );

    test('a forged id is denied', () => assertFails(writePresence('ana', {}, 'group_ben')));

    test.each([
        ['a forged userId', { userId: 'ben' }],
        ['an extra key', { isTyping: true }],
        ["a heartbeat at the phone's own time", { heartbeatAt: new Date(4e12) }],
        ['a readAt in the future', { readAt: 4e12 }],
    ])('%s is denied', (_, fields) => assertFails(writePresence('ana', fields)));
});

describe.each(['conversations/group', 'messageAttachments/new'])('%s', (path) => {
    test('cannot be read by a member', () => assertFails(getDoc(doc(getDb('ana'), path))));

    test('cannot be written by a member', () =>
        assertFails(updateDoc(doc(getDb('ana'), path), { v: 1 })));
});
