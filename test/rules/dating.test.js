import {
    collection,
    deleteDoc,
    doc,
    getDoc,
    getDocs,
    query,
    setDoc,
    updateDoc,
    where,
} from 'firebase/firestore';
import {
    assertFails,
    assertSucceeds,
    buildNewDocument,
    getDb,
    seedDocuments,
    seedMember,
} from '../support/rules.js';

const PROFILE_PATH = 'datingProfiles/ana';
const MATCH_PATH = 'matches/ana_ben';
const PROFILE = { v: 1, enabled: true, bio: '', photos: [], matchesSeenUntil: 0 };
const MATCH = { userIds: ['ana', 'ben'], state: 'active', conversationId: 'chat1' };

const getRef = (callerId, path) => doc(getDb(callerId), path);
const runQuery = (callerId, collectionName, ...filters) =>
    getDocs(query(collection(getDb(callerId), collectionName), ...filters));
const listMatchesOf = (callerId, userId) =>
    runQuery(
        callerId,
        'matches',
        where('userIds', 'array-contains', userId),
        where('state', '==', 'active'),
    );

beforeEach(async () => {
    await Promise.all(['ana', 'ben', 'cho'].map((userId) => seedMember(userId)));
    await seedDocuments({
        [PROFILE_PATH]: PROFILE,
        [MATCH_PATH]: MATCH,
        'datingCards/ana': { cell: '1:1' },
        'swipes/cho_ana': { fromId: 'cho', toId: 'ana', action: 'like' },
    });
});

describe('a dating profile', () => {
    test('is read by its owner, also before it exists', async () => {
        await assertSucceeds(getDoc(getRef('ana', PROFILE_PATH)));
        await assertSucceeds(getDoc(getRef('cho', 'datingProfiles/cho')));
    });

    test.each([
        ['a match', 'ben'],
        ['another member', 'cho'],
        ['a signed-out client', null],
    ])('cannot be read or written by %s', async (title, callerId) => {
        const ref = getRef(callerId, PROFILE_PATH);
        await assertFails(getDoc(ref));
        await assertFails(runQuery(callerId, 'datingProfiles'));
        await assertFails(updateDoc(ref, { matchesSeenUntil: 5 }));
        await assertFails(deleteDoc(ref));
    });

    test('that does not exist is denied like one that does', async () => {
        await assertFails(getDoc(getRef('ana', 'datingProfiles/cho')));
    });

    test('cannot be read or written by a banned owner', async () => {
        await seedMember('ana', { status: 'banned' });

        await assertFails(getDoc(getRef('ana', PROFILE_PATH)));
        await assertFails(updateDoc(getRef('ana', PROFILE_PATH), { matchesSeenUntil: 5 }));
    });

    test.each([
        ['its own id', 'cho'],
        ['a forged id', 'ben'],
    ])('cannot be created directly by a client under %s', async (title, userId) => {
        await assertFails(setDoc(getRef('cho', `datingProfiles/${userId}`), PROFILE));
    });

    test.each([
        ['an extra key', { isPremium: true }],
        ['a field that the server checks', { photos: [{ id: 'file1' }] }],
        ['a field that the server rate-limits', { matchesSeenUntil: 5 }],
    ])('refuses %s from its owner', async (title, changes) => {
        await assertFails(updateDoc(getRef('ana', PROFILE_PATH), changes));
    });
});

describe.each(['ana', 'cho', null])('the client of %s', (callerId) => {
    test('cannot read or write a card', async () => {
        await assertFails(getDoc(getRef(callerId, 'datingCards/ana')));
        await assertFails(runQuery(callerId, 'datingCards'));
        await assertFails(updateDoc(getRef(callerId, 'datingCards/ana'), { cell: '2:2' }));
    });

    test('cannot learn who liked a member', async () => {
        await assertFails(getDoc(getRef(callerId, 'swipes/cho_ana')));
        await assertFails(runQuery(callerId, 'swipes', where('toId', '==', 'ana')));
    });

    test('cannot write a swipe', async () => {
        const swipe = buildNewDocument({ fromId: 'ana', toId: 'cho', action: 'like' });
        await assertFails(setDoc(getRef(callerId, 'swipes/ana_cho'), swipe));
        await assertFails(deleteDoc(getRef(callerId, 'swipes/cho_ana')));
    });

    test('cannot forge, change or delete a match', async () => {
        const match = buildNewDocument({ ...MATCH, userIds: ['ana', 'cho'] });
        await assertFails(setDoc(getRef(callerId, 'matches/ana_cho'), match));
        await assertFails(updateDoc(getRef(callerId, MATCH_PATH), { userIds: ['ana', 'cho'] }));
        await assertFails(deleteDoc(getRef(callerId, MATCH_PATH)));
    });
});

describe('a match', () => {
    test.each(MATCH.userIds)('is read by its member %s', async (userId) => {
        await assertSucceeds(getDoc(getRef(userId, MATCH_PATH)));
        await assertSucceeds(listMatchesOf(userId, userId));
    });

    test.each(['cho', null])('cannot be read by %s', async (callerId) => {
        await assertFails(getDoc(getRef(callerId, MATCH_PATH)));
        await assertFails(listMatchesOf(callerId, 'ana'));
    });

    test('cannot be read after it has ended', async () => {
        await seedDocuments({ [MATCH_PATH]: { ...MATCH, state: 'unmatched' } });

        await assertFails(getDoc(getRef('ana', MATCH_PATH)));
    });
});
