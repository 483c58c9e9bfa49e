import { readFile } from 'node:fs/promises';
import { HOUR_MS } from '../../functions/domain/time.js';
import { clickButton, expectHome, expectWelcome, getField } from '../support/accountPages.js';
import { adminDb } from '../support/admin.js';
import { startDraft } from '../support/editor.js';
import { expect, test } from '../support/fixtures.js';
import { addHealthEntry } from '../support/health.js';
import { createMember } from '../support/members.js';
import { banMember, reportTarget } from '../support/moderation.js';
import { generateQuadrantPhoto } from '../support/photos.js';
import { publishPost } from '../support/posts.js';
import { deleteAccount } from '../support/privacy.js';

// The queue also holds other tests' cases, and only rows near the viewport are rendered.
const TALL_VIEWPORT = { width: 390, height: 2400 };

const getRow = (page, member) => page.getByRole('button', { name: `@${member.handle}` });

async function decideInQueue(page, member, { button, confirmation }) {
    await getRow(page, member).click();
    await clickButton(page, button);
    await clickButton(page.getByRole('dialog'), confirmation);
    await expect(page.getByRole('heading', { name: 'Moderation Queue' })).toBeVisible();
}

/** Resolves with the localStorage entries and IndexedDB file names that name the member. */
function listStoredData(page, member) {
    return page.evaluate(async (userId) => {
        const getResult = (request) =>
            new Promise((resolve) =>
                request.addEventListener('success', () => resolve(request.result)),
            );
        const database = await getResult(indexedDB.open('keyval-store'));
        const fileNames = await getResult(
            database.transaction('keyval').objectStore('keyval').getAllKeys(),
        );
        const entries = Object.entries(localStorage).map((entry) => entry.join('='));
        return [...entries, ...fileNames].filter((text) => text.includes(userId));
    }, member.id);
}

async function storeHealthEntryAndDraft(page) {
    await addHealthEntry(page, 'Weight', '80');
    await page.getByRole('tab', { name: 'Home' }).click();
    await startDraft(page, await generateQuadrantPhoto());
    await expect(page.getByRole('button', { name: 'Next' })).toBeVisible();
}

test('a report leads to a removal, and a second one to a ban', async ({ openApp }) => {
    const [author, reporter, moderator] = await Promise.all([
        createMember(),
        createMember(),
        createMember({ type: 'moderator' }),
    ]);
    const post = await publishPost(author, { caption: 'Dry scoop challenge' });
    const reporterPage = await openApp(reporter, `/post/${post.id}`);
    await clickButton(reporterPage, 'Post options');
    await clickButton(reporterPage, 'Report');
    await clickButton(reporterPage, 'Violence, self-harm or danger');
    await clickButton(reporterPage, 'Send report');
    await clickButton(reporterPage, 'Done');

    const [authorPage, moderatorPage] = await Promise.all([
        openApp(author),
        openApp(moderator, '/you', { viewport: TALL_VIEWPORT }),
    ]);
    await clickButton(moderatorPage, 'Moderation Queue');
    await expect(getRow(moderatorPage, author)).toContainText('Dry scoop challenge');
    await reportTarget(reporter, 'user', author.id, { reason: 'underage' });
    await decideInQueue(moderatorPage, author, { button: 'Remove', confirmation: 'Remove post' });
    await expect(authorPage.getByRole('alertdialog')).toContainText('We removed your post');
    await clickButton(authorPage, 'Close');

    await expect(getRow(moderatorPage, author)).toContainText('Someone under 18');
    await decideInQueue(moderatorPage, author, { button: 'Ban', confirmation: 'Ban account' });
    await expect(
        authorPage.getByRole('heading', { name: 'Your account has been banned' }),
    ).toBeVisible();
    await expect(getRow(moderatorPage, author)).toBeHidden();
});

test('undoing a ban from the log lets the member back in', async ({ openApp }) => {
    const [member, moderator] = await Promise.all([
        createMember(),
        createMember({ type: 'moderator' }),
    ]);
    await banMember(moderator, member);
    const [memberPage, moderatorPage] = await Promise.all([
        openApp(member),
        openApp(moderator, '/moderation/log'),
    ]);
    await expect(memberPage.getByText('community rules: spam or scam')).toBeVisible();

    await moderatorPage.getByRole('searchbox').fill(member.handle);
    await getRow(moderatorPage, member).click();
    await clickButton(moderatorPage, 'Undo decision');
    await clickButton(moderatorPage, 'Undo');
    await expect(getRow(moderatorPage, member)).toContainText('Undone');
    await expectHome(memberPage);
});

test('sign-up links to the privacy page and to support', async ({ openApp }) => {
    const page = await openApp(null, '/join');
    await clickButton(page, 'Privacy policy');
    await expect(page.getByText('We keep reports for 180 days')).toBeVisible();
    await clickButton(page, 'Contact support');
    await expect(page.getByText('support@liftfolk.test')).toBeVisible();
});

test('Export my data downloads one JSON file', async ({ openApp }) => {
    const member = await createMember();
    await publishPost(member, { caption: 'Exported caption' });
    const page = await openApp(member, '/settings');
    const [download] = await Promise.all([
        page.waitForEvent('download'),
        clickButton(page, 'Export my data'),
    ]);
    expect(JSON.parse(await readFile(await download.path(), 'utf8'))).toMatchObject({
        account: [{ address: member.email }],
        posts: [{ caption: 'Exported caption' }],
    });
});

test('deleting an account signs out and wipes its data from the phone', async ({ openApp }) => {
    const member = await createMember();
    const page = await openApp(member, '/progress/tracker');
    await storeHealthEntryAndDraft(page);
    await page.goto('/settings');
    await clickButton(page, 'Delete account');
    await clickButton(page, 'Delete my account');
    await getField(page, 'Current password').fill(member.password);
    await clickButton(page, 'Continue');
    await clickButton(page, 'Delete');
    await expectWelcome(page);
    await expect.poll(() => listStoredData(page, member)).toEqual([]);
});

test('a deletion from another device wipes this phone too', async ({ openApp }) => {
    const member = await createMember();
    const page = await openApp(member, '/progress/tracker');
    await storeHealthEntryAndDraft(page);
    await deleteAccount(member);
    await expectWelcome(page);
    await expect.poll(() => listStoredData(page, member)).toEqual([]);
});

test('a phone that was closed during the deletion is wiped at its next launch', async ({
    openApp,
}) => {
    const member = await createMember();
    const page = await openApp(member, '/progress/tracker');
    await storeHealthEntryAndDraft(page);
    await page.goto('about:blank');
    await deleteAccount(member);

    await page.goto('/');

    await expectWelcome(page);
    await expect.poll(() => listStoredData(page, member)).toEqual([]);
});

test('a throttled member is told how long to wait, and keeps their comment', async ({
    openApp,
}) => {
    const member = await createMember();
    const post = await publishPost(member);
    await adminDb
        .doc(`users/${member.id}`)
        .update({ throttledUntil: new Date(Date.now() + HOUR_MS) });
    const page = await openApp(member, `/post/${post.id}?sheet=comments`);
    await getField(page, 'Add a comment').fill('One more set');
    await clickButton(page, 'Send comment');
    await expect(
        page.getByText(/You're doing that too fast. Try again in \d+ min/).last(),
    ).toBeVisible();
    await expect(page.getByText('One more set')).toBeVisible();
});
