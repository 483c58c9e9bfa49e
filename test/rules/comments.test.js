import { deleteDoc, doc, getDoc, setDoc, updateDoc } from 'firebase/firestore';
import {
    assertFails,
    assertSucceeds,
    buildNewDocument,
    getDb,
    seedDocuments,
    seedMember,
} from '../support/rules.js';

const COMMENT_PATH = 'comments/comment1';
const COMMENT = { postId: 'post1', userId: 'ana', text: 'Great depth.' };

const getCommentRef = (callerId) => doc(getDb(callerId), COMMENT_PATH);
const createComment = (callerId, overrides) =>
    setDoc(getCommentRef(callerId), buildNewDocument({ ...COMMENT, ...overrides }));

beforeEach(async () => {
    await Promise.all([seedMember('ana'), seedMember('ben')]);
    await seedDocuments({ 'posts/post1': { authorId: 'ben', type: 'photo', state: 'published' } });
});

test('a member comments on a post', () => assertSucceeds(createComment('ana')));
test('500 emoji of several code points are accepted', () =>
    assertSucceeds(createComment('ana', { text: '🏋🏽‍♀️'.repeat(500) })));
test('a signed-out caller cannot comment', () => assertFails(createComment(null)));
test('a member cannot comment as another', () => assertFails(createComment('ben')));

test.each([
    ['an extra key', { isPinned: true }],
    ['a client-chosen time', { createdAt: new Date(0) }],
    ['text that is not a string', { text: 5 }],
    ['oversized text', { text: 'a'.repeat(8001) }],
    ['a missing post', { postId: 'missing' }],
])('%s is denied', (_title, overrides) => assertFails(createComment('ana', overrides)));

describe('an existing comment', () => {
    beforeEach(() => seedDocuments({ [COMMENT_PATH]: COMMENT }));

    test('its owner deletes it', () => assertSucceeds(deleteDoc(getCommentRef('ana'))));
    test('its owner cannot edit it', () =>
        assertFails(updateDoc(getCommentRef('ana'), { text: 'Edited' })));
    test.each(['ben', null])('%s cannot delete it directly', (callerId) =>
        assertFails(deleteDoc(getCommentRef(callerId))),
    );
    test.each(['ben', null])('%s cannot read it directly', (callerId) =>
        assertFails(getDoc(getCommentRef(callerId))),
    );
});
