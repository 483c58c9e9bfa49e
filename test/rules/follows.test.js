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

const FOLLOW_PATH = 'follows/ana_ben';
const FOLLOW = { followerId: 'ana', targetId: 'ben', status: 'requested' };

const getFollowRef = (callerId, path = FOLLOW_PATH) => doc(getDb(callerId), path);
const createFollow = (callerId, overrides, path) =>
    setDoc(getFollowRef(callerId, path), buildNewDocument({ ...FOLLOW, ...overrides }));

beforeEach(() =>
    Promise.all([seedMember('ana'), seedMember('ben', { isPrivate: true }), seedMember('cam')]),
);

test('a member requests a follow', () => assertSucceeds(createFollow('ana')));
test('a signed-out caller cannot follow', () => assertFails(createFollow(null)));
test('a member cannot follow as another', () => assertFails(createFollow('cam')));
test('the id must name the target', () => assertFails(createFollow('ana', { targetId: 'cam' })));
test('an extra key is denied', () => assertFails(createFollow('ana', { approvedAt: new Date() })));
test('a follow cannot be created as active', () =>
    assertFails(createFollow('ana', { status: 'active' })));
test('a member cannot follow themselves', () =>
    assertFails(createFollow('ana', { targetId: 'ana' }, 'follows/ana_ana')));

test.each(['blocks/ana_ben', 'blocks/ben_ana'])('%s prevents a follow', async (blockPath) => {
    await seedDocuments({ [blockPath]: {} });
    await assertFails(createFollow('ana'));
});

test('a banned member cannot follow', async () => {
    await seedMember('ana', { status: 'banned' });
    await assertFails(createFollow('ana'));
});

describe('an existing request', () => {
    beforeEach(() => seedDocuments({ [FOLLOW_PATH]: FOLLOW }));

    test.each(['ana', 'ben'])('%s reads it', (callerId) =>
        assertSucceeds(getDoc(getFollowRef(callerId))),
    );
    test.each(['cam', null])('%s cannot read it', (callerId) =>
        assertFails(getDoc(getFollowRef(callerId))),
    );
    test.each(['ana', 'ben'])('%s cannot write its approval', (callerId) =>
        assertFails(updateDoc(getFollowRef(callerId), { status: 'active' })),
    );
    test('the follower deletes it', () => assertSucceeds(deleteDoc(getFollowRef('ana'))));
    test.each(['ben', 'cam', null])('%s cannot delete it', (callerId) =>
        assertFails(deleteDoc(getFollowRef(callerId))),
    );
    test('it cannot be found by a query', () =>
        assertFails(
            getDocs(query(collection(getDb('cam'), 'follows'), where('targetId', '==', 'ben'))),
        ));
});
