import { range } from 'es-toolkit';
import sharp from 'sharp';
import { clickButton, getField } from '../support/accountPages.js';
import { readDocument, waitForDocument } from '../support/admin.js';
import {
    copyDater,
    createDater,
    createDaterPair,
    createMatchedPair,
    getLocationOptions,
    listCards,
    saveDatingProfile,
    waitForSwipe,
} from '../support/dating.js';
import { pickFromGallery } from '../support/editor.js';
import { expect, test } from '../support/fixtures.js';
import { createUniquePosition } from '../support/gyms.js';
import { uploadImage } from '../support/media.js';
import { createMember } from '../support/members.js';

const EMPTY_TEXT = 'No one new nearby — widen your range.';

const openSwipe = (openApp, dater, contextOptions) =>
    openApp(dater, '/meet/swipe', { ...getLocationOptions(dater), ...contextOptions });
const getHeading = (page, name) => page.getByRole('heading', { name });
const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getPrompt = (page) => page.getByRole('dialog', { name: "It's a match" });

async function createPhotoFile(width) {
    const image = sharp({ create: { width, height: 400, channels: 3, background: 'teal' } });
    return { name: `${width}.jpg`, mimeType: 'image/jpeg', buffer: await image.jpeg().toBuffer() };
}

async function dragCard(page, distance) {
    await page.mouse.move(200, 300);
    await page.mouse.down();
    await page.mouse.move(200 + distance, 300, { steps: 10 });
    await page.mouse.up();
}

test('acceptance 5: A likes B, B likes A, and both see a new match and a chat', async ({
    openApp,
}) => {
    const { ana, ben } = await createDaterPair();
    const [anaPage, benPage] = await Promise.all(
        [ana, ben].map((dater) => openSwipe(openApp, dater)),
    );

    await expect(getHeading(anaPage, 'Ben, 30')).toBeVisible();
    await clickButton(anaPage, 'Like');
    await expect(anaPage.getByText(EMPTY_TEXT)).toBeVisible();
    await clickButton(anaPage, 'Matches');
    await expect(getHeading(anaPage, 'No matches yet')).toBeVisible();
    await expect(getHeading(benPage, 'Ana, 30')).toBeVisible();
    await dragCard(benPage, 170);

    await clickButton(getPrompt(benPage), 'Say hello');
    await getField(benPage, 'Message').fill('Legs at six?');
    await clickButton(benPage, 'Send');
    await expect(getPrompt(anaPage)).toContainText('You and Ben like each other');
    await clickButton(getPrompt(anaPage), 'Not now');
    await clickButton(anaPage, 'Chat with Ben Okafor');
    await expect(getField(anaPage, 'Message')).toBeVisible();
    await expect(getButton(anaPage, 'Open notification')).toBeHidden();
    await expect(anaPage.getByText('Legs at six?')).toBeVisible();
});

test('a match made while the app was closed is prompted on opening, and recorded as seen', async ({
    openApp,
}) => {
    const { ana } = await createMatchedPair();
    const page = await openApp(ana);

    await clickButton(getPrompt(page), 'Not now');

    await expect(getPrompt(page)).toBeHidden();
    await waitForDocument(`datingProfiles/${ana.id}`, (profile) => profile.matchesSeenUntil > 0);
});

test("unmatching from Matches closes the other member's open chat", async ({ openApp }) => {
    const { ana, ben } = await createMatchedPair();
    const [anaPage, benPage] = await Promise.all([openApp(ana, '/matches'), openApp(ben)]);
    await clickButton(getPrompt(benPage), 'Say hello');
    await clickButton(benPage, 'Chat options');
    await expect(getButton(benPage, 'Unmatch')).toBeVisible();
    await clickButton(getPrompt(anaPage), 'Not now');

    await clickButton(anaPage, 'Options for Ben Okafor');
    await clickButton(anaPage, 'Unmatch');
    await clickButton(anaPage.getByRole('alertdialog'), 'Unmatch');

    await expect(getHeading(anaPage, 'No matches yet')).toBeVisible();
    await expect(benPage.getByText('This chat is no longer available.')).toBeVisible();
});

test('a member fills in the Dating Profile, reorders photos and starts swiping', async ({
    openApp,
}) => {
    const member = {
        ...(await createMember({ name: 'Cho Park' })),
        position: createUniquePosition(),
    };
    const page = await openSwipe(openApp, member);
    await clickButton(page, 'Set up dating');
    await clickButton(page, 'Turn on dating');
    await expect(page.getByText('Add at least one photo.')).toBeVisible();

    await clickButton(page, 'Add photo 1');
    await pickFromGallery(page, await Promise.all([300, 310, 320].map(createPhotoFile)));
    await clickButton(page, 'Photo 3');
    await clickButton(page, 'Make main photo');
    await getField(page, 'Bio').fill('Early lifter.');
    await page.getByRole('radio', { name: 'Woman' }).click();
    await page.getByRole('radio', { name: 'Training partner' }).click();
    await page.getByRole('checkbox', { name: 'Women' }).click();
    await clickButton(page, 'Preview');
    const preview = page.getByRole('dialog', { name: 'How others see you' });
    await expect(getHeading(preview, /^Cho, \d+$/)).toBeVisible();
    await clickButton(preview, 'Close');
    await clickButton(page, 'Turn on dating');

    await expect(page.getByText(EMPTY_TEXT)).toBeVisible();
    expect(await readDocument(`datingProfiles/${member.id}`)).toMatchObject({
        enabled: true,
        bio: 'Early lifter.',
        photos: [{ width: 320 }, { width: 300 }, { width: 310 }],
    });
});

test('the switch reached from Settings removes the card without a save', async ({ openApp }) => {
    const { ana, ben } = await createDaterPair();
    const page = await openApp(ana, '/settings');

    await clickButton(page, 'Dating Profile, On');
    await page.getByRole('switch', { name: 'Dating' }).click();

    await expect.poll(() => listCards(ben)).toEqual([]);
});

test('a tap pages the photos, a short drag does nothing and a long drag left passes', async ({
    openApp,
}) => {
    const { ana, ben } = await createDaterPair();
    await saveDatingProfile(ben, {
        photos: await Promise.all(range(3).map(() => uploadImage(ben))),
    });
    const page = await openSwipe(openApp, ana);
    await expect(getHeading(page, 'Ben, 30')).toBeVisible();

    await dragCard(page, 35);
    await clickButton(page, 'Next photo');
    await expect(page.getByRole('img', { name: 'Ben, photo 2 of 3' })).toBeVisible();
    await dragCard(page, -170);

    expect(await waitForSwipe(ana, ben)).toMatchObject({ action: 'pass' });
});

test('a card can be reported and then blocked', async ({ openApp }) => {
    const { ana, ben } = await createDaterPair();
    const page = await openSwipe(openApp, ana);

    for (const name of ['Card options', 'Report', 'Spam or scam', 'Send report', 'Block Ben']) {
        await clickButton(page, name);
    }
    await clickButton(page.getByRole('alertdialog'), 'Block');

    await expect(page.getByText(EMPTY_TEXT)).toBeVisible();
    expect(await listCards(ben)).toEqual([]);
});

test('swiping is disabled offline, with the reason', async ({ openApp }) => {
    const { ana } = await createDaterPair();
    const page = await openSwipe(openApp, ana);
    await expect(getHeading(page, 'Ben, 30')).toBeVisible();

    await page.context().setOffline(true);
    await expect(page.getByText("You're offline. Swiping needs a connection.")).toBeVisible();
    await expect(getButton(page, 'Like')).toBeDisabled();
    await expect(getButton(page, 'Pass')).toBeDisabled();

    await page.context().setOffline(false);
    await expect(getButton(page, 'Like')).toBeEnabled();
});

test('a card returns when its swipe fails', async ({ openApp }) => {
    const { ana, ben } = await createDaterPair();
    const page = await openSwipe(openApp, ana);
    await expect(getHeading(page, 'Ben, 30')).toBeVisible();
    await page.route('**/api-dating', (route) => route.abort(), { times: 1 });

    await clickButton(page, 'Like');
    await expect(page.getByRole('status').filter({ hasText: /try again/i })).toBeVisible();
    await expect(getHeading(page, 'Ben, 30')).toBeInViewport();
    await clickButton(page, 'Like');

    expect(await waitForSwipe(ana, ben)).toMatchObject({ action: 'like' });
});

test('the deck deals every card of several batches before the empty state', async ({ openApp }) => {
    const cardCount = 16;
    const dater = await createDater({ maxKm: 10 });
    // The first batch ends after the 10 cards in the nearest band.
    const positions = [dater.position, { ...dater.position, lat: dater.position.lat + 0.027 }];
    await copyDater(
        dater,
        range(cardCount).map((index) => ({ position: positions[index < 10 ? 0 : 1] })),
    );
    const page = await openSwipe(openApp, dater, { reducedMotion: 'reduce' });

    const names = new Set();
    for (let index = 0; index < cardCount; index += 1) {
        const name = await getHeading(page, /^Dater/).textContent();
        names.add(name);
        await clickButton(page, 'Pass');
        await expect(getHeading(page, name)).toBeHidden();
    }

    expect(names.size).toBe(cardCount);
    await expect(page.getByText(EMPTY_TEXT)).toBeVisible();
});
