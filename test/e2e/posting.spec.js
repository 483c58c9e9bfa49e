import { range } from 'es-toolkit';
import sharp from 'sharp';
import { MAX_PHOTO_BYTES, MAX_THUMBNAIL_BYTES } from '../../functions/domain/mediaLimits.js';
import { DAY_MS, toLocalDate } from '../../functions/domain/time.js';
import { advanceClock, resetClock } from '../support/clock.js';
import {
    addText,
    dragBy,
    finishDraft,
    getButton,
    pickFromGallery,
    pinchOpen,
    startDraft,
    waitForPublishedPost,
} from '../support/editor.js';
import { expect, test } from '../support/fixtures.js';
import { downloadMedia, listMediaIds } from '../support/media.js';
import { createMember, createUniqueName } from '../support/members.js';
import {
    generateNoisyPhoto,
    generateQuadrantPhoto,
    generateTransparentPhoto,
    QUADRANT_COLORS,
    readQuadrantColors,
} from '../support/photos.js';

const getRadio = (page, name) => page.getByRole('radio', { name, exact: true });
const getPreview = (page) => page.getByRole('group', { name: 'Preview' });

/** Names the colors on the left and right of a card, in the band that no gradient darkens. */
async function readCardColors(card) {
    const { x, y, width, height } = await card.boundingBox();
    const clip = { x, y: y + 0.28 * height, width, height: 4 };
    return (await readQuadrantColors(await card.page().screenshot({ clip }))).slice(0, 2);
}

/** The box of `text` in fractions of `frame`. */
async function measureText(frame, text) {
    const outer = await frame.boundingBox();
    const inner = await frame.getByText(text).boundingBox();
    return [
        (inner.x - outer.x) / outer.width,
        (inner.y - outer.y) / outer.height,
        inner.width / outer.width,
        inner.height / outer.height,
    ];
}

test('acceptance 12: a post published offline is pending, then published on reconnecting', async ({
    openApp,
}) => {
    const author = await createMember();
    const page = await openApp(author);
    await expect(page.getByText('Follow people or gyms to fill your feed.')).toBeVisible();
    await page.context().setOffline(true);

    await startDraft(page, await generateQuadrantPhoto());
    await finishDraft(page, 'No signal in the basement');
    await expect(page.getByText('Pending')).toBeVisible();
    expect(await listMediaIds(author)).toEqual([]);

    await page.context().setOffline(false);
    await expect(page.getByRole('article')).toContainText('No signal in the basement');
    await expect(page.getByText('Pending')).toBeHidden();
});

test('a second member sees the crop, filter and text that the Editor showed', async ({
    openApp,
}) => {
    const [author, viewer] = await Promise.all([createMember(), createMember()]);
    const page = await openApp(author, '/', { hasTouch: true });
    await startDraft(page, await generateQuadrantPhoto());

    await pinchOpen(getPreview(page));
    await dragBy(getPreview(page), -185, 300);
    await dragBy(getPreview(page), -185, 300);
    expect(await readQuadrantColors(await getPreview(page).screenshot())).toEqual(
        Array(4).fill('lime'),
    );

    await getRadio(page, 'Iron').click();
    await addText(page, 'New PR');
    await dragBy(getButton(page, 'Select text: New PR'), -80, 40);
    const editorTextBox = await measureText(getPreview(page), 'New PR');
    expect(editorTextBox[0]).toBeLessThan(0.2);
    await finishDraft(page);

    const post = await waitForPublishedPost(author);
    const card = (await openApp(viewer, `/post/${post.id}`)).getByRole('article');
    // Of the four quadrants, only lime turns gray in monochrome.
    await expect.poll(() => readCardColors(card)).toEqual(['gray', 'gray']);
    expect(await measureText(card, 'New PR')).toEqual(
        editorTextBox.map((value) => expect.closeTo(value, 2)),
    );
});

test('after a kill in the Editor, the photo, caption and tags come back as a draft', async ({
    openApp,
}) => {
    const gymName = createUniqueName('barbell');
    const [author, friend, gym] = await Promise.all([
        createMember(),
        createMember(),
        createMember({ type: 'gym', name: gymName }),
    ]);
    const killedPage = await openApp(author);
    await startDraft(killedPage, await generateQuadrantPhoto());
    await getButton(killedPage, 'Next').click();
    await killedPage.getByRole('textbox', { name: 'Caption' }).fill('Five by five');
    await getRadio(killedPage, 'Legs').click();
    await getButton(killedPage, 'Tag a gym').click();
    await killedPage.getByRole('searchbox', { name: 'Search gyms' }).fill(gymName);
    await killedPage.getByRole('radio', { name: gymName }).click();
    await getButton(killedPage, 'Tag people').click();
    await killedPage.getByRole('searchbox', { name: 'Search people' }).fill(friend.handle);
    await killedPage.getByRole('checkbox', { name: friend.handle }).click();
    await killedPage.waitForFunction(
        (id) =>
            Object.entries(localStorage).some(
                ([key, value]) => key.includes(':draft:') && value.includes(id),
            ),
        friend.id,
    );
    await killedPage.close();

    const page = await killedPage.context().newPage();
    await page.goto('/create');
    await getButton(page, 'Continue post').click();
    await getButton(page, 'Next').click();
    await getButton(page, 'Publish').click();

    const post = await waitForPublishedPost(author);
    expect(post).toMatchObject({
        caption: 'Five by five',
        category: 'legs',
        gymId: gym.id,
        taggedUserIds: [friend.id],
    });
    expect(await readQuadrantColors(await downloadMedia(post.media[0].id))).toEqual(
        QUADRANT_COLORS,
    );
});

test('photos in all eight EXIF orientations are uploaded upright and without location', async ({
    openApp,
}) => {
    const author = await createMember();
    const page = await openApp(author);
    const photos = await Promise.all(range(1, 9).map(generateQuadrantPhoto));
    expect(await sharp(photos[5].buffer).metadata()).toMatchObject({
        orientation: 6,
        exif: expect.any(Buffer),
    });
    await startDraft(page, photos);
    await finishDraft(page);
    await waitForPublishedPost(author);

    const uploads = await Promise.all((await listMediaIds(author)).map(downloadMedia));
    expect(uploads).toHaveLength(16);
    for (const bytes of uploads) {
        const { width, height, exif, xmp } = await sharp(bytes).metadata();
        expect({ width, height, exif, xmp }).toEqual({ width: 160, height: 200 });
        expect(await readQuadrantColors(bytes)).toEqual(QUADRANT_COLORS);
    }
});

test('a photo of pure noise is uploaded within the size limits', async ({ openApp }) => {
    const author = await createMember();
    const page = await openApp(author);
    await startDraft(
        page,
        await generateNoisyPhoto({ width: 900, height: 1600, sigma: 90 }),
        'Story',
    );
    await getButton(page, 'Publish').click();

    const [{ id, thumbnailId }] = (await waitForPublishedPost(author)).media;
    expect((await downloadMedia(id)).length).toBeLessThanOrEqual(MAX_PHOTO_BYTES);
    expect((await downloadMedia(thumbnailId)).length).toBeLessThanOrEqual(MAX_THUMBNAIL_BYTES);
});

test("a transparent PNG is white on its page of a post's photos", async ({ openApp }) => {
    const page = await openApp(await createMember());
    await startDraft(page, await generateTransparentPhoto());
    await getButton(page, 'Add photos').click();
    await pickFromGallery(page, await generateQuadrantPhoto());
    await getButton(page, 'Photo options').click();
    await getButton(page, 'Move later').click();
    await finishDraft(page);

    const card = page.getByRole('article');
    await expect.poll(() => readCardColors(card)).toEqual(['red', 'lime']);
    await getButton(card, 'Next photo').click();
    await expect.poll(() => readCardColors(card)).toEqual(['white', 'white']);
});

test('a browser without a WebP encoder uploads a transparent PNG as a white JPEG', async ({
    openApp,
}) => {
    const author = await createMember();
    const page = await openApp(author);
    // Like Safari, the canvas answers a request for WebP with a PNG.
    await page.evaluate(() => {
        const { toBlob } = window.HTMLCanvasElement.prototype;
        window.HTMLCanvasElement.prototype.toBlob = function (callback, type, quality) {
            toBlob.call(this, callback, type === 'image/webp' ? 'image/png' : type, quality);
        };
    });
    await startDraft(page, await generateTransparentPhoto());
    await finishDraft(page);

    const bytes = await downloadMedia((await waitForPublishedPost(author)).media[0].id);
    expect((await sharp(bytes).metadata()).format).toBe('jpeg');
    expect(await readQuadrantColors(bytes)).toEqual(Array(4).fill('white'));
});

test('an unreadable file gets a message naming the cause, and the draft stays', async ({
    openApp,
}) => {
    const page = await openApp(await createMember());
    await startDraft(page, await generateQuadrantPhoto());

    for (const [name, mimeType, message] of [
        ['notes.txt', 'text/plain', "isn't a photo or video"],
        ['photo.heic', 'image/heic', "HEIC photos can't be opened"],
        ['photo.jpg', 'image/jpeg', 'That photo is damaged'],
    ]) {
        await getButton(page, 'Add photos').click();
        await pickFromGallery(page, { name, mimeType, buffer: Buffer.from('not a picture') });
        await expect(page.getByText(message)).toBeVisible();
        await expect(page.getByRole('dialog')).toBeHidden();
    }
    expect(await readQuadrantColors(await getPreview(page).screenshot())).toEqual(QUADRANT_COLORS);
});

test('music previews in the Editor, plays with the post and obeys the mute switch', async ({
    openApp,
}) => {
    const page = await openApp(await createMember());
    // expo-audio keeps its elements out of the document, so they are recorded as they are created.
    await page.evaluate(() => {
        window.audioElements = [];
        window.Audio = class extends window.Audio {
            constructor(source) {
                super(source);
                window.audioElements.push(this);
            }
        };
    });
    const listPlayingSources = () =>
        page.evaluate(() =>
            window.audioElements
                .filter((audio) => !audio.paused && audio.loop && audio.currentTime > 0)
                .map(({ src }) => src),
        );

    await startDraft(page, await generateQuadrantPhoto());
    await page.getByRole('tab', { name: 'Music' }).click();
    await getRadio(page, 'Night Run').click();
    await expect.poll(listPlayingSources).toEqual([expect.stringContaining('night-run')]);

    await finishDraft(page);
    await expect(page.getByRole('article')).toContainText('Night Run');
    await expect.poll(listPlayingSources).toEqual([expect.stringContaining('night-run')]);

    await getButton(page, 'Mute').click();
    await expect.poll(listPlayingSources).toEqual([]);
});

test('a transformation needs ordered dates, then compares its photos in the feed', async ({
    openApp,
}) => {
    const page = await openApp(await createMember());
    await startDraft(
        page,
        [await generateQuadrantPhoto(), await generateTransparentPhoto()],
        'Transformation',
    );
    await page.getByLabel('Before date').fill('2025-03-31');
    await page.getByLabel('After date').fill('2025-03-31');
    await getButton(page, 'Next').click();
    await expect(page.getByRole('alert')).toHaveText(
        'The after date must be later than the before date.',
    );

    await page.getByLabel('Before date').fill('2025-01-06');
    await getButton(page, 'Next').click();
    await expect(getPreview(page)).toBeVisible();
    await finishDraft(page);

    const card = page.getByRole('article');
    await expect.poll(() => readCardColors(card)).toEqual(['red', 'white']);
    await dragBy(card.getByText('12 weeks'), 180, 0);
    await expect.poll(() => readCardColors(card)).toEqual(['red', 'lime']);
    await getButton(card, 'After, 31 Mar 2025').click();
    await expect.poll(() => readCardColors(card)).toEqual(['white', 'white']);
});

test(
    'Retry publishes a post that the server had rejected',
    { tag: '@clock' },
    async ({ openApp }) => {
        const author = await createMember();
        const page = await openApp(author);
        const photo = await generateQuadrantPhoto();
        await startDraft(page, [photo, photo], 'Transformation');
        await page.getByLabel('Before date').fill('2025-01-06');
        await page.getByLabel('After date').fill(toLocalDate(Date.now() - DAY_MS));
        await getButton(page, 'Next').click();
        await expect(getPreview(page)).toBeVisible();

        await advanceClock(-4 * DAY_MS);
        await finishDraft(page);
        await expect(page.getByRole('alert')).toContainText("This date can't be in the future.");

        await resetClock();
        await page.getByRole('button', { name: 'Retry' }).click();
        await expect(page.getByRole('article')).toBeVisible();
        await expect.poll(() => listMediaIds(author)).toHaveLength(4);
    },
);
