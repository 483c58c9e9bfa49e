import { clickButton, expectHome, expectWelcome, getField } from '../support/accountPages.js';
import { expect, test } from '../support/fixtures.js';
import { createMember, followMember } from '../support/members.js';
import { publishPost } from '../support/posts.js';
import waitUntilStored from '../support/waitUntilStored.js';

const CAPTION = 'Belt off, tempo on.';
const FAILURE_MESSAGE = "We couldn't reach Liftfolk. Try again.";

/** Reloads the page, and fails the request for every script that its HTML does not list. */
async function reloadWithoutDeferredScripts(page) {
    const html = await (await page.request.get('/')).text();
    await page.route(
        ({ pathname }) => pathname.endsWith('.js') && !html.includes(pathname),
        (route) => route.abort(),
    );
    await page.reload();
}

async function openCachedHome(openApp) {
    const member = await createMember();
    await publishPost(member, { caption: CAPTION });
    const page = await openApp(member);
    await waitUntilStored(page, CAPTION);
    await reloadWithoutDeferredScripts(page);
    await expect(page.getByText(CAPTION)).toBeVisible();
    return page;
}

test('a screen whose script failed to load opens from Welcome on Retry', async ({ openApp }) => {
    const page = await openApp(null);
    await reloadWithoutDeferredScripts(page);
    await expectWelcome(page);
    await clickButton(page, 'Sign in');
    await expect(page.getByText(FAILURE_MESSAGE)).toBeVisible();

    await page.unrouteAll();
    await clickButton(page, 'Retry');

    await expect(getField(page, 'Password')).toBeVisible();
});

test('a sheet whose script failed to load opens from a cached Home on Retry', async ({
    openApp,
}) => {
    const page = await openCachedHome(openApp);
    await clickButton(page, 'Comments, 0');
    await expect(page.getByText(FAILURE_MESSAGE)).toBeVisible();

    await page.unrouteAll();
    await clickButton(page, 'Retry');

    await expect(page.getByRole('dialog', { name: 'Loading' })).toBeHidden();
    await expect(page.getByText('No comments yet')).toBeVisible();
});

test('listeners start when the Firestore SDK loads after a failure', async ({ openApp }) => {
    const [member, follower] = await Promise.all([createMember(), createMember()]);
    const page = await openApp(member);
    await expectHome(page);
    const sdkFailure = page.waitForEvent('requestfailed', (request) =>
        /\/createFirestore-\w+\.js$/.test(request.url()),
    );
    await reloadWithoutDeferredScripts(page);
    await sdkFailure;

    await page.unrouteAll();
    await followMember(follower, member);

    await expect(page.getByRole('button', { name: /^Activity, 1/ })).toBeVisible();
});
