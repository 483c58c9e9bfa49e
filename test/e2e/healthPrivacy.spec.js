import sharp from 'sharp';
import { clickButton, expectHome, submitSignIn } from '../support/accountPages.js';
import { createDaterPair, getLocationOptions, waitForSwipe } from '../support/dating.js';
import { finishDraft, startDraft, waitForPublishedPost } from '../support/editor.js';
import { expect, test } from '../support/fixtures.js';
import {
    addHealthEntry,
    connectHealth,
    DISTINCTIVE_ENTRIES,
    dumpFirestore,
    hasHealthData,
    recordRequests,
} from '../support/health.js';
import { createMember, followMember } from '../support/members.js';

function openTab(page, name) {
    return page.getByRole('tab', { name, exact: true }).click();
}

async function openSettings(page) {
    await openTab(page, 'You');
    await clickButton(page, 'Settings');
}

async function openSwipe(page) {
    await openTab(page, 'Meet');
    await openTab(page, 'Swipe');
}

async function publishPhoto(page, member) {
    const buffer = await sharp({
        create: { width: 400, height: 500, channels: 3, background: 'teal' },
    })
        .jpeg()
        .toBuffer();
    await openTab(page, 'Home');
    await startDraft(page, { name: 'lift.jpg', mimeType: 'image/jpeg', buffer });
    await finishDraft(page, 'Leg day');
    await waitForPublishedPost(member);
}

async function likeCard(page, member, cardOwner) {
    await openSwipe(page);
    await clickButton(page, 'Like');
    await waitForSwipe(member, cardOwner);
}

/** Makes the Tracker throw an error that quotes a health value, and waits for the crash report. */
async function crashTracker(page) {
    await openTab(page, 'Progress');
    await openTab(page, 'Streak');
    await page.evaluate((steps) => {
        const { toLocaleString } = Number.prototype;
        // eslint-disable-next-line no-extend-native -- The app has no test hook that throws.
        Number.prototype.toLocaleString = function formatOrThrow(...formatArguments) {
            if (String(this) === steps) throw new RangeError(`Cannot format ${this}`);
            return toLocaleString.apply(this, formatArguments);
        };
    }, DISTINCTIVE_ENTRIES.Steps);
    const crashReport = page.waitForResponse((response) =>
        response.request().postData()?.includes('RangeError'),
    );
    await openTab(page, 'Tracker');
    await crashReport;
}

test('acceptance 10: no health value reaches another member, a request, a log or Firestore', async ({
    openApp,
}) => {
    const { ana: member, ben: viewer } = await createDaterPair();
    await followMember(viewer, member);
    const page = await openApp(member, '/progress/tracker', getLocationOptions(member));
    const requests = recordRequests(page);
    const logLines = [];
    page.on('console', (message) => logLines.push(message.text()));

    await connectHealth(page, 'Allow');
    for (const [label, amount] of Object.entries(DISTINCTIVE_ENTRIES)) {
        await addHealthEntry(page, label, amount);
    }
    expect(hasHealthData(await page.content()), 'the search finds the values on the Tracker').toBe(
        true,
    );
    await publishPhoto(page, member);
    await likeCard(page, member, viewer);
    await crashTracker(page);

    const viewerPage = await openApp(viewer, `/member/${member.id}`, getLocationOptions(viewer));
    await expect(viewerPage.getByRole('tab', { name: 'Posts' })).toBeVisible();
    expect(hasHealthData(await viewerPage.content())).toBe(false);
    await clickButton(viewerPage, 'Back');
    await openSwipe(viewerPage);
    await expect(viewerPage.getByRole('heading', { name: 'Ana, 30' })).toBeVisible();
    expect(hasHealthData(await viewerPage.content())).toBe(false);
    expect(requests.join()).toContain('Leg day');
    expect(requests.join()).toContain('swipeCard');
    expect(requests.filter(hasHealthData)).toEqual([]);
    expect(logLines.filter(hasHealthData)).toEqual([]);
    expect((await dumpFirestore()).filter(hasHealthData)).toEqual([]);
});

test('disconnecting in Settings offers to erase the synced values', async ({ openApp }) => {
    const page = await openApp(await createMember(), '/progress/tracker');
    await connectHealth(page, 'Allow');
    await expect(page.getByRole('button', { name: /^Steps, .*Synced$/ })).toBeVisible();

    await openSettings(page);
    await clickButton(page, 'Disconnect health');
    await clickButton(page, 'Erase');
    await clickButton(page, 'Back');
    await openTab(page, 'Progress');

    await expect(page.getByRole('button', { name: 'Steps, —, No entry' })).toBeVisible();
});

test('entries are still there after signing out and in again', async ({ openApp }) => {
    const member = await createMember();
    const page = await openApp(member, '/progress/tracker');
    await clickButton(page, '+250 ml water');

    await openSettings(page);
    await clickButton(page, 'Sign out');
    await clickButton(page.getByRole('alertdialog'), 'Sign out');
    await clickButton(page, 'Sign in');
    await submitSignIn(page, { address: member.email, password: member.password });
    await expectHome(page);
    await openTab(page, 'Progress');
    await openTab(page, 'Tracker');

    await expect(page.getByRole('button', { name: 'Water, 250 ml, Manual' })).toBeVisible();
});
