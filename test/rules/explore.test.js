import { collection, doc, getDocs, setDoc, updateDoc } from 'firebase/firestore';
import { assertFails, getDb, seedDocuments, seedMember } from '../support/rules.js';

const ENTRY = { v: 1, authorId: 'ana', category: 'legs', score: 1 };

beforeEach(async () => {
    await Promise.all([seedMember('ana'), seedMember('ben')]);
    await seedDocuments({ 'exploreEntries/post1': ENTRY });
});

describe.each([
    ['the author', 'ana'],
    ['another member', 'ben'],
    ['a signed-out caller', null],
])('%s', (_, callerId) => {
    test('cannot list the ranking', () =>
        assertFails(getDocs(collection(getDb(callerId), 'exploreEntries'))));
    test('cannot change a score', () =>
        assertFails(updateDoc(doc(getDb(callerId), 'exploreEntries/post1'), { score: 2 })));
    test('cannot add an entry', () =>
        assertFails(setDoc(doc(getDb(callerId), 'exploreEntries/post2'), ENTRY)));
});
