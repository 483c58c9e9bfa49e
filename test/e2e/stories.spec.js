import sharp from 'sharp';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../functions/domain/time.js';
import { waitForDeletion, waitForDocument } from '../support/admin.js';
import { advanceClock } from '../support/clock.js';
import { dragBy, getButton, pickFromGallery } from '../support/editor.js';
import { expect, test } from '../support/fixtures.js';
import { createMember, followMember } from '../support/members.js';
import { publishPost } from '../support/posts.js';
import { publishStory, uploadVideo, viewStory } from '../support/reelsAndStories.js';
import { generateClip } from '../support/video.js';

const PHOTO_DURATION_MS = 5000;
const TIMER_TOLERANCE_MS = 500;

const getTile = (page, author, state = 'new') =>
    getButton(page, `Story by ${author.handle}, ${state}`);
const getSegments = (page, name) => page.getByRole('img', { name: `Story ${name}` });

/** A minute-long story, so that it cannot end while a test is still pressing its buttons. */
async function publishLongStory(author) {
    const clip = await generateClip({ durationSec: 60, frameRate: 1, outputArguments: ['-an'] });
    return publishStory(author, { media: [await uploadVideo(author, clip)] });
}

async function createFollowedStory(publish = publishStory) {
    const [author, follower] = await Promise.all([createMember(), createMember()]);
    await followMember(follower, author);
    return { author, follower, story: await publish(author) };
}

test(
    'acceptance 2: a story the day after posting makes the streak 2, and is gone after 24 h',
    { tag: '@clock' },
    async ({ openApp }) => {
        const member = await createMember();
        const yesterdayAt2300 = new Date().setUTCHours(0, 0, 0, 0) - HOUR_MS;
        await publishPost(member, { tappedAt: yesterdayAt2300 });
        const picture = { width: 180, height: 320, channels: 3, background: 'teal' };
        const buffer = await sharp({ create: picture }).jpeg().toBuffer();
        const page = await openApp(member, '/', { timezoneId: 'UTC' });

        await getButton(page, 'Add to your story').click();
        await pickFromGallery(page, { name: 'story.jpg', mimeType: 'image/jpeg', buffer });
        await getButton(page, 'Publish').click();

        await expect(getButton(page, '2-day streak')).toBeVisible();
        await expect(getButton(page, 'Your story, new')).toBeVisible();

        await advanceClock(DAY_MS);
        await page.getByRole('tab', { name: 'Home' }).click();

        await expect(getButton(page, 'Add to your story')).toContainText('Your story');
    },
);

test('a video story plays to its end, then the next author starts', async ({ openApp }) => {
    const { author, follower } = await createFollowedStory();
    const videoAuthor = await createMember();
    await followMember(follower, videoAuthor);
    const video = await publishStory(videoAuthor, { media: [await uploadVideo(videoAuthor)] });
    const page = await openApp(follower);

    await getTile(page, videoAuthor).click();

    await expect(page.getByRole('link', { name: author.handle })).toBeVisible();
    await waitForDocument(`storyViews/${video.id}_${follower.id}`);
});

test('a hold pauses a story, and it moves on after the release', async ({ openApp }) => {
    const { author, follower, story } = await createFollowedStory();
    await publishStory(author);
    const page = await openApp(follower);
    await expect(getTile(page, author)).toBeVisible();
    await page.clock.install();
    await getTile(page, author).click();
    await getButton(page, 'Next story').hover();

    await page.mouse.down();
    await waitForDocument(`storyViews/${story.id}_${follower.id}`);
    await page.clock.fastForward(2 * PHOTO_DURATION_MS);
    await page.mouse.up();

    await expect(getSegments(page, '1 of 2')).toBeVisible();
    await page.clock.fastForward(PHOTO_DURATION_MS);
    await expect(getSegments(page, '2 of 2')).toBeVisible();
});

test('a swipe down closes the viewer', async ({ openApp }) => {
    const { author, follower } = await createFollowedStory(publishLongStory);
    const page = await openApp(follower);
    await getTile(page, author).click();
    await getButton(page, 'Pause').click();

    await dragBy(getButton(page, 'Previous story'), 0, 250);

    await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a view is queued while the server is unreachable, and sent later', async ({ openApp }) => {
    const { author, follower, story } = await createFollowedStory();
    const page = await openApp(follower);
    await page.route('**/documents:commit*', (route) => route.abort());
    const failedWrite = page.waitForRequest((request) =>
        request.postData()?.includes('storyViews'),
    );
    await getTile(page, author).click();
    await failedWrite;
    await page.context().setOffline(true);

    await page.keyboard.press('Escape');
    await expect(getTile(page, author, 'seen')).toBeVisible();

    await page.unrouteAll();
    await page.context().setOffline(false);
    await waitForDocument(`storyViews/${story.id}_${follower.id}`);
});

test('a cached story shows at +23:59 and is gone at +24:00', async ({ openApp }) => {
    const { author, follower, story } = await createFollowedStory();
    const page = await openApp(follower);
    await page.clock.install();
    await page.reload();
    await expect(getTile(page, author)).toBeVisible();
    await page.context().setOffline(true);

    await page.clock.pauseAt(story.expiresAt.toMillis() - MINUTE_MS);
    await expect(getTile(page, author)).toBeVisible();

    await page.clock.fastForward(MINUTE_MS + TIMER_TOLERANCE_MS);
    await expect(getTile(page, author)).toBeHidden();
});

test('an author sees who viewed their story', async ({ openApp }) => {
    const { author, follower, story } = await createFollowedStory(publishLongStory);
    await viewStory(follower, story);
    const page = await openApp(author, `/stories/${author.id}`);

    await getButton(page, 'Seen by 1').click();

    await expect(page.getByRole('dialog', { name: 'Viewers' })).toContainText(follower.handle);
});

test('deleting the only story returns to an empty own tile', async ({ openApp }) => {
    const { author, story } = await createFollowedStory(publishLongStory);
    const page = await openApp(author);
    await getButton(page, 'Your story, new').click();

    await getButton(page, 'Delete story').click();
    await getButton(page.getByRole('alertdialog'), 'Delete').click();

    await expect(getButton(page, 'Add to your story')).toContainText('Your story');
    await waitForDeletion(`posts/${story.id}`);
});

test('a story can be reported', async ({ openApp }) => {
    const { author, follower } = await createFollowedStory(publishLongStory);
    const page = await openApp(follower, `/stories/${author.id}`);

    await getButton(page, 'Story options').click();
    await getButton(page, 'Report').click();
    await getButton(page, 'Spam or scam').click();
    await getButton(page, 'Send report').click();

    await expect(page.getByText('Thanks for telling us')).toBeVisible();
});
