import { deleteDoc, doc, getDoc, setDoc } from 'firebase/firestore';
import {
    assertFails,
    assertSucceeds,
    buildNewDocument,
    getDb,
    seedDocuments,
    seedMember,
} from '../support/rules.js';

const LIKE_PATH = 'likes/post1_ana';
const LIKE = { postId: 'post1', userId: 'ana' };

const createLike = (callerId, overrides, path = LIKE_PATH) =>
    setDoc(doc(getDb(callerId), path), buildNewDocument({ ...LIKE, ...overrides }));

beforeEach(async () => {
    await Promise.all([seedMember('ana'), seedMember('ben')]);
    await seedDocuments({ 'posts/post1': { authorId: 'ben', type: 'photo', state: 'published' } });
});

test('a member likes a post', () => assertSucceeds(createLike('ana')));
test('a signed-out caller cannot like', () => assertFails(createLike(null)));
test('a member cannot like as another', () => assertFails(createLike('ben')));
test('the id must name the member', () => assertFails(createLike('ana', {}, 'likes/post1_ben')));
test('an extra key is denied', () => assertFails(createLike('ana', { weight: 10 })));
test('a client-chosen time is denied', () =>
    assertFails(createLike('ana', { createdAt: new Date(0) })));

test("a non-follower cannot like a private account's post", async () => {
    await seedMember('ben', { isPrivate: true });
    await assertFails(createLike('ana'));
});

describe('an existing like', () => {
    beforeEach(() => seedDocuments({ [LIKE_PATH]: LIKE }));

    test('its owner deletes it', () => assertSucceeds(deleteDoc(doc(getDb('ana'), LIKE_PATH))));
    test('another member cannot delete it', () =>
        assertFails(deleteDoc(doc(getDb('ben'), LIKE_PATH))));
    test('another member cannot read it', () => assertFails(getDoc(doc(getDb('ben'), LIKE_PATH))));
});
