import { range } from 'es-toolkit';
import { publishRankedPost } from '../support/explore.js';
import { expect, test } from '../support/fixtures.js';
import { createMember, createUniqueName } from '../support/members.js';

const getChip = (page, name) => page.getByRole('radio', { name });
const getTile = (page, post) => page.getByRole('link', { name: post.caption });
const publishTile = (author, category) =>
    publishRankedPost(author, { category, caption: createUniqueName('caption') });

test('a tile loads only a thumbnail, and opens the deck at its post', async ({ openApp }) => {
    const [author, viewer] = await Promise.all([createMember(), createMember()]);
    const posts = [];
    for (const index of range(5)) posts[index] = await publishTile(author, 'cardio');
    const [, tappedPost] = posts;
    const page = await openApp(viewer, '/explore');
    const requestedUrls = [];
    page.on('request', (request) => requestedUrls.push(request.url()));

    await getChip(page, 'Cardio').click();
    await expect.poll(() => requestedUrls.join()).toContain(tappedPost.media[0].thumbnailId);
    expect(requestedUrls.join()).not.toContain(tappedPost.media[0].id);
    await getTile(page, tappedPost).click();

    await expect(page.getByText(tappedPost.caption)).toBeInViewport();
    await expect(page.getByText(posts[2].caption)).not.toBeInViewport();
});

test('going back to a chip shows its tiles without waiting for the server', async ({ openApp }) => {
    const member = await createMember();
    const post = await publishTile(member, 'meals');
    const page = await openApp(member, '/explore');
    await getChip(page, 'Meals').click();
    await expect(getTile(page, post)).toBeVisible();
    await getChip(page, 'Push').click();
    await expect(getTile(page, post)).toBeHidden();
    await page.route('**/api-explore', (route) => route.abort());

    await getChip(page, 'Meals').click();

    await expect(getTile(page, post)).toBeVisible();
});

test('a link into a deck that is not loaded opens the post alone', async ({ openApp }) => {
    const member = await createMember();
    const post = await publishTile(member, 'bodybuilding');
    const page = await openApp(member, `/explore/bodybuilding/${post.id}`);

    await expect(page).toHaveURL(`/post/${post.id}`);
    await expect(page.getByRole('article')).toContainText(post.caption);
});
