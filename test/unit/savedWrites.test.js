import {
    applyWriteToFolderPosts,
    applyWriteToFolders,
    applyWriteToPost,
} from '../../backend/saved/savedWrites.js';
import { createFolderNameSchema } from '../../functions/domain/folderSchemas.js';
import { toFolderCover } from '../../functions/domain/folders.js';

const POST = { id: 'post', type: 'photo', media: [{ id: 'photo' }], savedFolderId: 'legs' };
const FOLDERS = [
    { id: 'legs', name: 'Legs', postCount: 1, cover: toFolderCover(POST) },
    { id: 'pull', name: 'Pull', postCount: 0, cover: null },
];

const buildSave = (folderId, post = POST) => ({
    type: 'savePost',
    id: post.id,
    payload: { post, folderId },
});

describe('a queued write', () => {
    test('a move takes the count and cover to the other folder', () => {
        expect(applyWriteToFolders(FOLDERS, buildSave('pull'))).toMatchObject([
            { postCount: 0, cover: null },
            { postCount: 1, cover: { postId: 'post' } },
        ]);
    });

    test('a move takes the post out of one list and into the other', () => {
        expect(applyWriteToFolderPosts([POST], buildSave('pull'), 'legs')).toEqual([]);
        expect(applyWriteToFolderPosts([], buildSave('pull'), 'pull')).toEqual([POST]);
    });

    test('a move back to the stored folder changes no count', () => {
        expect(applyWriteToFolders(FOLDERS, buildSave('legs'))).toEqual(FOLDERS);
    });

    test('an unavailable post does not become a cover', () => {
        const post = { id: 'post', savedFolderId: 'legs', isUnavailable: true };
        expect(applyWriteToFolders(FOLDERS, buildSave('pull', post))[1]).toMatchObject({
            postCount: 1,
            cover: null,
        });
    });

    test('a folder that the server already lists is not added twice', () => {
        const write = { type: 'createFolder', id: 'legs', payload: { name: 'Legs' } };
        expect(applyWriteToFolders(FOLDERS, write)).toEqual(FOLDERS);
    });

    test('deleting a folder unsaves a post that was just moved into it', () => {
        const writes = [buildSave('pull'), { type: 'deleteFolder', id: 'pull', payload: {} }];
        expect(writes.reduce(applyWriteToPost, POST).savedFolderId).toBeNull();
    });
});

describe('a folder name', () => {
    const schema = createFolderNameSchema(['Élan']);
    const getError = (name) => schema.safeParse(name).error?.issues[0].message;

    test('of 40 emoji is accepted', () => expect(getError('🏋🏽‍♀️'.repeat(40))).toBeUndefined());
    test('of 41 emoji is refused', () =>
        expect(getError('🏋🏽‍♀️'.repeat(41))).toBe('Use at most 40 characters.'));
    test('of only spaces is refused', () => expect(getError('  ')).toBe('Give the folder a name.'));
    test('is trimmed', () => expect(schema.parse(' Legs ')).toBe('Legs'));
    test('that differs from another only by case and encoding is refused', () =>
        expect(getError('e\u0301LAN ')).toBe('You already have a folder with this name.'));
});
