import { expect, test } from '../support/fixtures.js';
import { createMember } from '../support/members.js';
import { publishPost } from '../support/posts.js';

test('the last card of a deck slides to the top when its comments open', async ({ openApp }) => {
    const member = await createMember();
    await publishPost(member);
    const page = await openApp(member);
    await expect(page.getByText('Your story')).toBeInViewport();

    await page.getByRole('button', { name: 'Comments, 0' }).click();

    await expect(page.getByText('Your story')).not.toBeInViewport();
});

test('a new comment scrolls into view under a long caption', async ({ openApp }) => {
    const member = await createMember();
    const post = await publishPost(member, { caption: 'Paused squats. '.repeat(140) });
    const page = await openApp(member, `/post/${post.id}?sheet=comments`);

    await page.getByRole('textbox', { name: 'Add a comment' }).fill('Strong work');
    await page.getByRole('button', { name: 'Send comment' }).click();

    await expect(page.getByText('Strong work')).toBeInViewport();
});
