import { range } from 'es-toolkit';
import { doc, updateDoc } from 'firebase/firestore';
import createDocuments from '../../dev/seed/createDocuments.js';
import { joinIds } from '../../functions/domain/records.js';
import { waitForDeletion, waitForDocument } from '../support/admin.js';
import { expect, test } from '../support/fixtures.js';
import { createMember, followMember } from '../support/members.js';
import { publishPost } from '../support/posts.js';
import { createFolder, savePost } from '../support/saved.js';

const CAPTION = 'Pause squats, five sets of three.';
const PAGE_SIZE = 24;

const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });
const getLink = (page, name) => page.getByRole('link', { name, exact: true });

async function submitFolderName(page, name, buttonName) {
    await page.getByRole('textbox', { name: 'Folder name' }).fill(name);
    await getButton(page, buttonName).click();
}

async function chooseFolderOption(page, optionName) {
    await getButton(page, 'Folder options').click();
    await getButton(page, optionName).click();
}

async function createSavedPost() {
    const [author, saver] = await Promise.all([createMember(), createMember()]);
    const folderId = await createFolder(saver, 'Legs');
    const savePath = await savePost(
        saver,
        await publishPost(author, { caption: CAPTION }),
        folderId,
    );
    return { author, saver, folderId, savePath };
}

test('acceptance 11: a saved post is in its folder until the folder is deleted', async ({
    openApp,
}) => {
    const [author, saver] = await Promise.all([createMember(), createMember()]);
    await followMember(saver, author);
    const post = await publishPost(author, { caption: CAPTION });
    const savePath = `savedItems/${joinIds(post.id, saver.id)}`;
    const page = await openApp(saver, '/saved');
    await getButton(page, 'New folder').click();
    await submitFolderName(page, 'Legs', 'Create folder');
    await getButton(page, 'Back').click();

    await getButton(page, 'Save').click();
    await page.getByRole('radio', { name: 'Legs, 0 posts' }).click();
    await expect(getButton(page, 'Saved. Move or unsave')).toBeVisible();
    await page.getByRole('tab', { name: 'You' }).click();
    await getButton(page, 'Saved').click();
    await getLink(page, 'Legs, 1 post').click();
    await expect(getLink(page, CAPTION)).toBeVisible();
    await waitForDocument(savePath);

    await chooseFolderOption(page, 'Delete folder');
    await getButton(page, 'Delete').click();
    await expect(page.getByText('Nothing saved yet')).toBeVisible();
    await waitForDeletion(savePath);
    await getButton(page, 'Back').click();
    await page.getByRole('tab', { name: 'Home' }).click();
    await expect(getButton(page.getByRole('article'), 'Save')).toBeVisible();
});

test('a move into a new folder shows offline and is sent on reconnecting', async ({ openApp }) => {
    const { saver, folderId, savePath } = await createSavedPost();
    const page = await openApp(saver, '/saved');
    await getLink(page, 'Legs, 1 post').click();
    await expect(getLink(page, CAPTION)).toBeVisible();
    await page.context().setOffline(true);

    await getButton(page, 'Move or unsave').click();
    await getButton(page.getByRole('dialog'), 'New folder').click();
    await submitFolderName(page, 'Squats', 'Create and save');
    await getButton(page, 'Back').click();
    await expect(getLink(page, 'Legs, 0 posts')).toBeVisible();
    await getLink(page, 'Squats, 1 post').click();
    await getLink(page, CAPTION).click();
    await expect(page.getByRole('article')).toContainText(CAPTION);

    await page.context().setOffline(false);
    const save = await waitForDocument(savePath, (stored) => stored.folderId !== folderId);
    expect(await waitForDocument(`saveFolders/${save.folderId}`)).toMatchObject({ name: 'Squats' });
    await getButton(page, 'Back').click();
    await expect(getLink(page, CAPTION)).toBeVisible();
    await getButton(page, 'Back').click();
    await expect(getLink(page, 'Squats, 1 post')).toBeVisible();
});

test('a list that fills the screen loads its next page only after a scroll', async ({
    openApp,
}) => {
    const saver = await createMember();
    const folderId = await createFolder(saver);
    await createDocuments(
        range(PAGE_SIZE + 1).map((index) => ({
            path: `savedItems/${joinIds(`deleted${index}`, saver.id)}`,
            postId: `deleted${index}`,
            userId: saver.id,
            folderId,
        })),
    );
    const page = await openApp(saver, '/saved');
    const cursors = [];
    page.on('request', (request) => {
        const cursor =
            request.url().endsWith('/api-saved') && request.postDataJSON()?.data.input.cursor;
        if (cursor) cursors.push(cursor);
    });

    await getLink(page, 'Legs, 25 posts').click();
    await page.getByText('Post unavailable').first().hover();
    expect(cursors).toEqual([]);

    await page.mouse.wheel(0, 100);
    await expect.poll(() => cursors).toHaveLength(1);
});

test('renaming refuses 41 emoji and accepts 40', async ({ openApp }) => {
    const saver = await createMember();
    const folderId = await createFolder(saver);
    const expectedName = '🏋🏽‍♀️'.repeat(40);
    const page = await openApp(saver, `/saved/${folderId}`);
    await chooseFolderOption(page, 'Rename folder');

    await submitFolderName(page, '🏋🏽‍♀️'.repeat(41), 'Rename');
    await expect(page.getByRole('alert')).toHaveText('Use at most 40 characters.');
    await submitFolderName(page, expectedName, 'Rename');

    await expect(page.getByRole('heading', { name: expectedName })).toBeVisible();
    await waitForDocument(`saveFolders/${folderId}`, ({ name }) => name === expectedName);
});

test('a save whose author went private is unavailable and can be unsaved', async ({ openApp }) => {
    const { author, saver, folderId, savePath } = await createSavedPost();
    await updateDoc(doc(author.db, `profiles/${author.id}`), { isPrivate: true });
    const page = await openApp(saver, `/saved/${folderId}`);
    await expect(page.getByText('Post unavailable')).toBeVisible();
    await expect(getLink(page, CAPTION)).toBeHidden();

    await getButton(page, 'Move or unsave').click();
    await getButton(page, 'Unsave').click();

    await expect(page.getByText('No posts here')).toBeVisible();
    await waitForDeletion(savePath);
});
