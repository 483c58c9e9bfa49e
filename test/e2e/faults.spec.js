import { noop } from 'es-toolkit';
import { getUrl } from '../../dev/stack/environment.js';
import { expectWelcome } from '../support/accountPages.js';
import { createFriendsChat, sendText } from '../support/chat.js';
import { getComposer } from '../support/chatPages.js';
import { expect, test } from '../support/fixtures.js';
import { createMember } from '../support/members.js';
import { publishPost } from '../support/posts.js';

const COMMIT_URL = /documents:commit/;
const CAPTION = 'Paused reps today.';

async function openHomeWithPost(openApp) {
    const member = await createMember();
    await publishPost(member, { caption: CAPTION });
    const page = await openApp(member);
    await expect(page.getByText(CAPTION)).toBeVisible();
    return { member, page };
}

test('with Functions down, a list says so and Retry loads it later', async ({ openApp }) => {
    const { page } = await openHomeWithPost(openApp);
    await page.route(`${getUrl('functions')}/**`, (route) => route.abort());

    await page.getByRole('button', { name: 'Comments, 0' }).click();
    await expect(page.getByText("We couldn't reach Liftfolk. Try again.")).toBeVisible();

    await page.unrouteAll();
    await page.getByRole('button', { name: 'Retry' }).click();
    await expect(page.getByText('No comments yet')).toBeVisible();
});

test('with its own write stalled, a chat still receives messages', async ({ openApp }) => {
    const { ana, ben, conversationId } = await createFriendsChat();
    await sendText(ben, conversationId, 'Legs today?');
    const page = await openApp(ana, `/chat/${conversationId}`);
    await expect(page.getByText('Legs today?')).toBeVisible();

    await page.route(COMMIT_URL, noop);
    const commitRequest = page.waitForRequest(COMMIT_URL);
    await getComposer(page).fill('On my way');
    await page.getByRole('button', { name: 'Send', exact: true }).click();
    const stalledCommit = await commitRequest;
    await sendText(ben, conversationId, 'Rack two is free');

    await expect(page.getByText('Rack two is free')).toBeVisible();
    expect(stalledCommit.failure()).toBeNull();
});

test('with storage full, a comment is refused and its text is kept', async ({ openApp }) => {
    const { page } = await openHomeWithPost(openApp);
    await page.evaluate(() => {
        window.Storage.prototype.setItem = () => {
            throw new DOMException('The quota has been exceeded.', 'QuotaExceededError');
        };
    });

    await page.getByRole('button', { name: 'Comments, 0' }).click();
    await page.getByRole('textbox', { name: 'Add a comment' }).fill('Strong work');
    await page.getByRole('button', { name: 'Send comment' }).click();

    await expect(page.getByText('Free some space')).toBeVisible();
    await expect(page.getByRole('textbox', { name: 'Add a comment' })).toHaveValue('Strong work');
});

test('with every stored value corrupt, Home loads from the server', async ({ openApp }) => {
    const { member, page } = await openHomeWithPost(openApp);
    await page.addInitScript((cacheKey) => {
        const appKeys = Object.keys(localStorage).filter((key) => !key.startsWith('firebase:'));
        [cacheKey, ...appKeys].forEach((key) => localStorage.setItem(key, '{"v":1,"val'));
    }, `account:${member.id}:cache`);

    await page.reload();

    await expect(page.getByText(CAPTION)).toBeVisible();
});

test('a sound that is paused before it starts is not an uncaught error', async ({ openApp }) => {
    const page = await openApp(null);
    await expectWelcome(page);

    const isHandled = await page.evaluate(() => {
        const audio = new Audio();
        audio.play();
        audio.pause();
        return new Promise((resolve) => {
            window.addEventListener('unhandledrejection', (event) =>
                resolve(event.defaultPrevented),
            );
        });
    });

    expect(isHandled).toBe(true);
});
