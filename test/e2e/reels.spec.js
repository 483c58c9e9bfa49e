import { waitForDocument } from '../support/admin.js';
import {
    dragBy,
    finishDraft,
    getButton,
    pickFromGallery,
    startDraft,
    waitForPublishedPost,
} from '../support/editor.js';
import { expect, test } from '../support/fixtures.js';
import { downloadMedia } from '../support/media.js';
import { createMember } from '../support/members.js';
import { publishReel } from '../support/reelsAndStories.js';
import { generateClip, generateLongClip, inspectClip } from '../support/video.js';

const toPickedFile = (buffer) => ({ name: 'clip.mp4', mimeType: 'video/mp4', buffer });

/** Resolves with the media ids of the page's loaded videos, as `{ playing, paused }`. */
function listVideoIds(page) {
    return page.evaluate(() => {
        const videos = [...document.querySelectorAll('video')].filter(
            (video) => video.readyState > 0,
        );
        const getMediaId = (video) => video.src.split('/').at(-1);
        return {
            playing: videos.filter((video) => !video.paused).map(getMediaId),
            paused: videos.filter((video) => video.paused).map(getMediaId),
        };
    });
}

async function createAuthorOfTwoReels() {
    const author = await createMember();
    const older = await publishReel(author);
    return { author, older, newer: await publishReel(author) };
}

/** Copies the uploaded clip just before its post is written, since the server then deletes it. */
async function captureUpload(page) {
    const upload = {};
    await page.route('**/documents:commit*', async (route) => {
        const [write] = route.request().postDataJSON().writes;
        const item = write.update?.fields.media?.arrayValue.values[0].mapValue.fields;
        if (item) upload.bytes = await downloadMedia(item.id.stringValue);
        await route.continue();
    });
    return upload;
}

test('acceptance 3: a 75 s reel must be trimmed, and the file is really cut', async ({
    openApp,
}) => {
    const member = await createMember();
    const page = await openApp(member);
    const upload = await captureUpload(page);
    await startDraft(page, toPickedFile(await generateLongClip()), 'Reel');

    await finishDraft(page);

    const refusal = page.getByText('Trim the video to 60 seconds or less.');
    await expect(refusal.filter({ visible: true })).toBeVisible();

    await getButton(page, 'Trim').click();
    const trimmer = page.getByRole('group', { name: 'Trim' });
    await getButton(trimmer, 'Keep 60 seconds').click();
    const frames = await page.getByTestId('trim-frames').boundingBox();
    await dragBy(page.getByTestId('trim-selection'), (frames.width * 10) / 75, 0);
    await expect(trimmer).toContainText(/Start0:10.*End1:10/);
    await finishDraft(page);

    const { media } = await waitForPublishedPost(member);
    for (const bytes of [upload.bytes, await downloadMedia(media[0].id)]) {
        const clip = await inspectClip(bytes);
        expect(clip).toMatchObject({ frameColors: ['green'], hasLocation: false });
        expect(clip.durationSec).toBeGreaterThan(59);
        expect(clip.durationSec).toBeLessThanOrEqual(60);
    }
});

test('a reel is trimmed and queued offline, and published on reconnecting', async ({ openApp }) => {
    const [member, clip] = await Promise.all([createMember(), generateClip()]);
    const page = await openApp(member);
    // The library sets this flag when the app's background preload has finished.
    await page.waitForFunction(() => window[Symbol.for('mediabunny loaded')]);
    await page.context().setOffline(true);
    await startDraft(page, toPickedFile(clip), 'Reel');
    await finishDraft(page, 'Basement gym, no signal');
    await expect(page.getByText(/^Pending/)).toBeVisible();

    await page.context().setOffline(false);

    await expect(page.getByRole('article')).toContainText('Basement gym, no signal');
});

test('a file that is not a video gets a message naming the cause', async ({ openApp }) => {
    const page = await openApp(await createMember());
    await getButton(page, 'Add to your story').click();

    await pickFromGallery(page, toPickedFile(Buffer.from('5x5 squat, 3x8 bench')));

    await expect(page.getByText("That file isn't a video we can read.")).toBeVisible();
});

test('the pager plays the visible reel and preloads the next', async ({ openApp }) => {
    const { author, newer } = await createAuthorOfTwoReels();
    const openedId = newer.media[0].id;
    const page = await openApp(author, `/reels/${newer.id}`);
    await expect
        .poll(() => listVideoIds(page))
        .toEqual({ playing: [openedId], paused: [expect.any(String)] });
    const { paused: preloadedIds } = await listVideoIds(page);

    await page.getByRole('button', { name: 'Next reel' }).click();

    await expect.poll(() => listVideoIds(page)).toMatchObject({ playing: preloadedIds });
});

test('on Home, only the visible reel plays', async ({ openApp }) => {
    const { author, older, newer } = await createAuthorOfTwoReels();
    const page = await openApp(author, '/', { viewport: { width: 390, height: 640 } });
    await expect.poll(() => listVideoIds(page)).toMatchObject({ playing: [newer.media[0].id] });

    await page.mouse.move(195, 300);
    await page.mouse.wheel(0, 1000);

    await expect.poll(() => listVideoIds(page)).toMatchObject({ playing: [older.media[0].id] });
});

test('a double tap in the pager likes the reel', async ({ openApp }) => {
    const reel = await publishReel(await createMember());
    const page = await openApp(await createMember(), `/reels/${reel.id}`);
    const openedReel = page.getByRole('article').first();

    await openedReel.dblclick();

    await expect(openedReel.getByRole('button', { name: 'Like, 1', pressed: true })).toBeVisible();
    await waitForDocument(`posts/${reel.id}`, ({ likeCount }) => likeCount === 1);
});
