import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { deleteDoc, doc, updateDoc } from 'firebase/firestore';
import createDocuments from '../../dev/seed/createDocuments.js';
import { joinIds } from '../../functions/domain/records.js';
import { readDocument, waitForDeletion, waitForDocument } from '../support/admin.js';
import { createMember, followMember } from '../support/members.js';
import { publishPost } from '../support/posts.js';
import { createFolder, savePost } from '../support/saved.js';

let author;
let saver;
let post;
let folderId;
let savePath;

const listFolders = async (member = saver) => (await member.call('saved', 'listFolders')).items;
const loadFolderPage = (member, cursor) =>
    member.call('saved', 'listSavedPosts', { folderId, cursor });
const listSavedPosts = async (member = saver) => (await loadFolderPage(member)).items;

async function getSavedFolderId(member) {
    const { items } = await member.call('posts', 'getPosts', { postIds: [post.id] });
    return items[0].savedFolderId;
}

beforeEach(async () => {
    [author, saver] = await Promise.all([createMember(), createMember()]);
    [post, folderId] = await Promise.all([publishPost(author), createFolder(saver)]);
    savePath = await savePost(saver, post, folderId);
});

test('a folder has a count, and its newest save as its cover', async () => {
    const newer = await publishPost(author);
    await savePost(saver, newer, folderId);
    expect(await listFolders()).toEqual([
        {
            id: folderId,
            name: 'Legs',
            postCount: 2,
            cover: { postId: newer.id, item: newer.media[0] },
        },
    ]);
});

test('the cover skips a save whose post was deleted', async () => {
    const newer = await publishPost(author);
    await savePost(saver, newer, folderId);
    await deleteDoc(doc(author.db, `posts/${newer.id}`));
    expect(await listFolders()).toMatchObject([{ cover: { postId: post.id } }]);
});

test('a post names its folder only to the member who saved it', async () => {
    expect(await getSavedFolderId(saver)).toBe(folderId);
    expect(await getSavedFolderId(author)).toBeNull();
});

test("another member can list neither the saver's folders nor their posts", async () => {
    expect(await listFolders(author)).toEqual([]);
    expect(await listSavedPosts(author)).toEqual([]);
});

test('a moved post is in one folder', async () => {
    await savePost(saver, post, await createFolder(saver, 'Pull'));
    expect(await listFolders()).toMatchObject([
        { name: 'Pull', postCount: 1 },
        { name: 'Legs', postCount: 0, cover: null },
    ]);
});

test('deleting a folder removes its saves and keeps the posts', async () => {
    await deleteDoc(doc(saver.db, `saveFolders/${folderId}`));
    await waitForDeletion(savePath);
    expect((await readDocument(`posts/${post.id}`)).state).toBe('published');
});

test('a save is unavailable, with no thumbnail, once its private author removes the saver', async () => {
    await followMember(saver, author);
    await updateDoc(doc(author.db, `profiles/${author.id}`), { isPrivate: true });
    expect(await listSavedPosts()).toMatchObject([{ id: post.id, media: post.media }]);

    await author.call('follows', 'removeFollower', { userId: saver.id });

    expect(await listSavedPosts()).toEqual([
        { id: post.id, savedFolderId: folderId, isUnavailable: true },
    ]);
    expect(await listFolders()).toMatchObject([{ cover: null }]);
});

test('25 saves with one timestamp are each listed once', async () => {
    const postIds = range(25).map(() => randomUUID());
    const shared = { userId: saver.id, folderId, createdAt: Date.now() };
    await createDocuments(
        postIds.map((postId) => ({
            ...shared,
            postId,
            path: `savedItems/${joinIds(postId, saver.id)}`,
        })),
    );

    const firstPage = await loadFolderPage(saver);
    const secondPage = await loadFolderPage(saver, firstPage.nextCursor);

    const listedIds = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
    expect(listedIds.sort()).toEqual([post.id, ...postIds].sort());
});

test('a name of 41 emoji written without the form is cut to 40', async () => {
    const path = `saveFolders/${folderId}`;
    const longName = '🏋🏽‍♀️'.repeat(41);
    await updateDoc(doc(saver.db, path), { name: longName });
    const { name } = await waitForDocument(path, (folder) => folder.name !== longName);
    expect(name).toBe('🏋🏽‍♀️'.repeat(40));
});
