import { deleteDoc, doc, getDoc, setDoc, updateDoc } from 'firebase/firestore';
import buildPendingPost from '../../dev/seed/buildPendingPost.js';
import {
    assertFails,
    assertSucceeds,
    buildNewDocument,
    getDb,
    seedDocuments,
    seedMember,
} from '../support/rules.js';

const POST_PATH = 'posts/post1';
const PHOTO = { id: 'photo1', thumbnailId: 'thumbnail1', kind: 'image', width: 4, height: 5 };
const POST = buildPendingPost({ id: 'ana' }, { media: [PHOTO], tappedAt: 1 });

const getPostRef = (callerId) => doc(getDb(callerId), POST_PATH);
const createPost = (callerId, overrides) =>
    setDoc(getPostRef(callerId), buildNewDocument({ ...POST, ...overrides }));

beforeEach(() => Promise.all([seedMember('ana'), seedMember('ben')]));

test.each(['photo', 'reel', 'story', 'transformation'])('an author creates a pending %s', (type) =>
    assertSucceeds(createPost('ana', { type })),
);
test('a signed-out caller cannot post', () => assertFails(createPost(null)));
test('a forged author id is denied', () => assertFails(createPost('ben')));
test('an extra key is denied', () => assertFails(createPost('ana', { weightKg: 80 })));

test('a banned member cannot post', async () => {
    await seedMember('ana', { status: 'banned' });
    await assertFails(createPost('ana'));
});

test('a pending post can propose a collaborator', () =>
    assertSucceeds(createPost('ana', { collaboratorIds: ['ben'] })));

test.each([
    ['state', 'published'],
    ['likeCount', 100],
    ['publishedAt', new Date(0)],
    ['expiresAt', new Date(0)],
    ['gymName', 'Ironworks'],
    ['isHiddenByGym', false],
    ['collaborator', { id: 'ben', handle: 'ben', type: 'gym' }],
])('the server-only field %s is denied', (field, value) =>
    assertFails(createPost('ana', { [field]: value })),
);

test.each([
    ['an unknown type', { type: 'advert' }],
    ['11 media items', { media: Array(11).fill(PHOTO) }],
    ['21 tags', { taggedUserIds: Array(21).fill('ben') }],
    ['2 collaborators', { collaboratorIds: ['ben', 'cat'] }],
    ['an oversized caption', { caption: 'a'.repeat(2200 * 16 + 1) }],
])('a post with %s is denied', (_, overrides) => assertFails(createPost('ana', overrides)));

describe('a pending post', () => {
    beforeEach(() => seedDocuments({ [POST_PATH]: POST }));

    test('is read by its author', () => assertSucceeds(getDoc(getPostRef('ana'))));
    test('is hidden from another member', () => assertFails(getDoc(getPostRef('ben'))));
    test('cannot be published by its author', () =>
        assertFails(updateDoc(getPostRef('ana'), { state: 'published' })));
});

describe('a published post', () => {
    beforeEach(() => seedDocuments({ [POST_PATH]: { ...POST, state: 'published' } }));

    test('is read by another member', () => assertSucceeds(getDoc(getPostRef('ben'))));
    test('is hidden from a signed-out caller', () => assertFails(getDoc(getPostRef(null))));
    test('cannot have its media replaced', () =>
        assertFails(updateDoc(getPostRef('ana'), { media: [] })));
    test('cannot be overwritten by another member', () =>
        assertFails(createPost('ben', { authorId: 'ben' })));
    test('is deleted by its author', () => assertSucceeds(deleteDoc(getPostRef('ana'))));
    test('cannot be deleted by another member', () => assertFails(deleteDoc(getPostRef('ben'))));
});
