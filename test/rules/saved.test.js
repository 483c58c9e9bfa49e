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

const FOLDER_PATH = 'saveFolders/legs';
const FOLDER = { userId: 'ana', name: 'Legs' };
const SAVE_PATH = 'savedItems/post1_ana';
const SAVE = { userId: 'ana', postId: 'post1', folderId: 'legs' };
const POST = { authorId: 'ben', type: 'photo', state: 'published' };
const NON_OWNERS = [
    ['another member', 'ben'],
    ['a signed-out caller', null],
];

const getRef = (callerId, path) => doc(getDb(callerId), path);
const createFolder = (callerId, overrides, path = 'saveFolders/new') =>
    setDoc(getRef(callerId, path), buildNewDocument({ ...FOLDER, ...overrides }));
const updateFolder = (callerId, changes) => updateDoc(getRef(callerId, FOLDER_PATH), changes);
const writeSave = (callerId, overrides, path = SAVE_PATH) =>
    setDoc(getRef(callerId, path), buildNewDocument({ ...SAVE, ...overrides }));

beforeEach(async () => {
    await Promise.all([seedMember('ana'), seedMember('ben')]);
    await seedDocuments({
        [FOLDER_PATH]: FOLDER,
        'saveFolders/pull': { userId: 'ana', name: 'Pull' },
        'saveFolders/foreign': { userId: 'ben', name: 'Push' },
        'posts/post1': POST,
    });
});

describe('creating a folder', () => {
    test('a member creates their own', () => assertSucceeds(createFolder('ana')));
    test('a name of 40 emoji is allowed', () =>
        assertSucceeds(createFolder('ana', { name: '🏋🏽‍♀️'.repeat(40) })));
    test.each(NON_OWNERS)('%s cannot create it for them', (_, callerId) =>
        assertFails(createFolder(callerId)),
    );
    test('a malformed id is denied', () => assertFails(createFolder('ana', {}, 'saveFolders/a_b')));
    test("another member's folder cannot be overwritten", () =>
        assertFails(createFolder('ana', {}, 'saveFolders/foreign')));

    test.each([
        ['a blank name', { name: '  ' }],
        ['an oversized name', { name: 'a'.repeat(641) }],
        ['a name that is not text', { name: 7 }],
        ['an extra key', { color: 'red' }],
        ['a server-computed field', { postCount: 9 }],
        ['a client-chosen time', { createdAt: new Date(0) }],
    ])('%s is denied', (_, overrides) => assertFails(createFolder('ana', overrides)));
});

describe('changing a folder', () => {
    test('its owner renames it', () => assertSucceeds(updateFolder('ana', { name: 'Quads' })));
    test('an empty name is denied', () => assertFails(updateFolder('ana', { name: '' })));
    test('its owner cannot be changed', () => assertFails(updateFolder('ana', { userId: 'ben' })));
    test.each(NON_OWNERS)('%s cannot rename it', (_, callerId) =>
        assertFails(updateFolder(callerId, { name: 'Quads' })),
    );
});

describe('saving a post', () => {
    test('a member saves into their folder', () => assertSucceeds(writeSave('ana')));
    test.each(NON_OWNERS)('%s cannot save for them', (_, callerId) =>
        assertFails(writeSave(callerId)),
    );
    test.each(['post1_ben', 'post2_ana'])('the forged id %s is denied', (id) =>
        assertFails(writeSave('ana', {}, `savedItems/${id}`)),
    );

    test.each([
        ["another member's folder", { folderId: 'foreign' }],
        ['a missing folder', { folderId: 'missing' }],
        ['an extra key', { note: 'Try this' }],
        ['a client-chosen time', { createdAt: new Date(0) }],
    ])('%s is denied', (_, overrides) => assertFails(writeSave('ana', overrides)));

    test.each([
        [
            'a story',
            { 'posts/post1': { ...POST, type: 'story', expiresAt: new Date('2999-01-01') } },
        ],
        ['a pending post', { 'posts/post1': { ...POST, state: 'pending' } }],
        ["a blocker's post", { 'blocks/ben_ana': { blockerId: 'ben', blockedId: 'ana' } }],
        ["a private stranger's post", { 'profiles/ben': { status: 'active', isPrivate: true } }],
    ])('%s cannot be saved', async (_, documents) => {
        await seedDocuments(documents);
        await assertFails(writeSave('ana'));
    });
});

describe('moving a save', () => {
    beforeEach(() => seedDocuments({ [SAVE_PATH]: SAVE }));

    test('its owner moves it after the post became unavailable', async () => {
        await seedMember('ben', { isPrivate: true });
        await assertSucceeds(writeSave('ana', { folderId: 'pull' }));
    });

    test("it cannot move into another member's folder", () =>
        assertFails(writeSave('ana', { folderId: 'foreign' })));
    test('another member cannot take it over', () =>
        assertFails(writeSave('ben', { userId: 'ben', folderId: 'foreign' })));
});

describe.each([FOLDER_PATH, SAVE_PATH])('%s', (path) => {
    beforeEach(() => seedDocuments({ [SAVE_PATH]: SAVE }));

    test('its owner reads it', () => assertSucceeds(getDoc(getRef('ana', path))));
    test.each(NON_OWNERS)('%s cannot read it', (_, callerId) =>
        assertFails(getDoc(getRef(callerId, path))),
    );
    test.each(NON_OWNERS)('%s cannot delete it', (_, callerId) =>
        assertFails(deleteDoc(getRef(callerId, path))),
    );

    test('its owner can repeat a delete after a lost reply', async () => {
        await assertSucceeds(deleteDoc(getRef('ana', path)));
        await assertSucceeds(deleteDoc(getRef('ana', path)));
    });

    test('another member cannot list its collection', async () => {
        const [collectionName] = path.split('/');
        const documents = collection(getDb('ben'), collectionName);
        await assertFails(getDocs(query(documents, where('userId', '==', 'ana'))));
    });
});
