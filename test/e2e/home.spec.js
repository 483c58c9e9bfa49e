import { range } from 'es-toolkit';
import { adminDb, waitForDocument } from '../support/admin.js';
import { expect, test } from '../support/fixtures.js';
import { createMember, followMember } from '../support/members.js';
import { publishPost } from '../support/posts.js';
import waitUntilStored from '../support/waitUntilStored.js';

const CAPTION = 'Last set moved better than the first.';
const PAGE_SIZE = 12;

async function createFollowedPost() {
    const [author, follower] = await Promise.all([createMember(), createMember()]);
    await followMember(follower, author);
    return { author, follower, post: await publishPost(author, { caption: CAPTION }) };
}

test('an empty Home says how to fill it', async ({ openApp }) => {
    const page = await openApp(await createMember());
    await expect(page.getByText('Follow people or gyms to fill your feed.')).toBeVisible();
});

test('the streak in the header goes up with the first post', async ({ openApp }) => {
    const member = await createMember();
    const page = await openApp(member);
    await expect(page.getByRole('button', { name: '0-day streak' })).toBeVisible();

    await publishPost(member);

    await expect(page.getByRole('button', { name: '1-day streak' })).toBeVisible();
});

test('a double tap likes a post', async ({ openApp }) => {
    const { follower, post } = await createFollowedPost();
    const page = await openApp(follower);

    await page.getByRole('article').dblclick();

    await expect(page.getByRole('button', { name: 'Like, 1', pressed: true })).toBeVisible();
    await waitForDocument(`posts/${post.id}`, ({ likeCount }) => likeCount === 1);
});

test('a comment written offline is sent on reconnecting', async ({ openApp }) => {
    const { follower, post } = await createFollowedPost();
    const page = await openApp(follower);
    await page.getByRole('button', { name: 'Comments, 0' }).click();
    await page.getByRole('textbox', { name: 'Add a comment' }).fill('Strong work');
    await page.context().setOffline(true);
    await page.getByRole('button', { name: 'Send comment' }).click();
    await expect(page.getByText(`@${follower.handle} · Pending`)).toBeVisible();

    await page.context().setOffline(false);

    await expect(page.getByText(`@${follower.handle} · now`)).toBeVisible();
    await waitForDocument(`posts/${post.id}`, ({ commentCount }) => commentCount === 1);
});

test('a like that the rules refuse is listed as failed with the reason', async ({ openApp }) => {
    const { follower, post } = await createFollowedPost();
    const page = await openApp(follower);
    await expect(page.getByText(CAPTION)).toBeVisible();
    await adminDb.doc(`posts/${post.id}`).delete();

    await page.getByRole('button', { name: 'Like, 0' }).click();

    await expect(page.getByText('Failed · The post is unavailable.')).toBeVisible();
});

test('a restart without a server opens the cached feed', async ({ openApp }) => {
    const { follower } = await createFollowedPost();
    const page = await openApp(follower);
    await waitUntilStored(page, CAPTION);
    const appOrigin = new URL(page.url()).origin;
    await page.route(
        (url) => url.origin !== appOrigin,
        (route) => route.abort(),
    );

    await page.reload();

    await expect(page.getByText(CAPTION)).toBeVisible();
});

test('Home loads no further page while another screen covers it', async ({ openApp }) => {
    const member = await createMember();
    await Promise.all(range(PAGE_SIZE).map(() => publishPost(member, { caption: CAPTION })));
    const page = await openApp(member, '/settings');
    const cursors = [];
    page.on('request', (request) => {
        if (request.url().endsWith('/api-feed'))
            cursors.push(request.postDataJSON()?.data.input.cursor);
    });

    await expect(page.getByText(CAPTION)).toHaveCount(PAGE_SIZE);
    await waitUntilStored(page, CAPTION);

    expect(cursors.filter(Boolean)).toEqual([]);
});
