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

const STREAK = { current: 3, best: 3 };
const CHALLENGE = { userId: 'ana', lengthDays: 30, daysMet: 3, state: 'active' };

const getRef = (callerId, path) => doc(getDb(callerId), path);

beforeEach(async () => {
    await Promise.all([seedMember('ana'), seedMember('ben')]);
    await seedDocuments({ 'streaks/ana': STREAK, 'challenges/first': CHALLENGE });
});

describe.each([
    ['streaks/ana', { current: 99 }],
    ['challenges/first', { state: 'completed' }],
])('%s', (path, changes) => {
    test('its owner reads it', () => assertSucceeds(getDoc(getRef('ana', path))));
    test('another member cannot read it', () => assertFails(getDoc(getRef('ben', path))));
    test('a signed-out caller cannot read it', () => assertFails(getDoc(getRef(null, path))));
    test('its owner cannot change it', () => assertFails(updateDoc(getRef('ana', path), changes)));
    test('its owner cannot delete it', () => assertFails(deleteDoc(getRef('ana', path))));

    test('a banned owner cannot read it', async () => {
        await seedMember('ana', { status: 'banned' });
        await assertFails(getDoc(getRef('ana', path)));
    });
});

test('a member cannot create their streak', () =>
    assertFails(setDoc(getRef('ben', 'streaks/ben'), buildNewDocument(STREAK))));

test('a member cannot create a challenge', () =>
    assertFails(setDoc(getRef('ana', 'challenges/second'), buildNewDocument(CHALLENGE))));

describe('listing challenges', () => {
    const listChallenges = (callerId) =>
        getDocs(query(collection(getDb(callerId), 'challenges'), where('userId', '==', 'ana')));

    test('their owner lists them', () => assertSucceeds(listChallenges('ana')));
    test('another member cannot list them', () => assertFails(listChallenges('ben')));
});
