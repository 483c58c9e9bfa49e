import sharp from 'sharp';
import { PRESENCE_LEASE_MS } from '../../functions/domain/chat.js';
import { adminDb, waitForDocument } from '../support/admin.js';
import { createFriendsChat, createGroup, listMessages } from '../support/chat.js';
import { getComposer, getMessageList, openChatPages, typeMessage } from '../support/chatPages.js';
import { advanceClock } from '../support/clock.js';
import { getButton, pickFromGallery } from '../support/editor.js';
import { expect, test } from '../support/fixtures.js';
import { listMediaIds } from '../support/media.js';
import { publishReel, publishStory } from '../support/reelsAndStories.js';
import runSweeps from '../support/runSweeps.js';

async function createPhotoFile() {
    const image = sharp({ create: { width: 400, height: 500, channels: 3, background: 'teal' } });
    return { name: 'photo.png', mimeType: 'image/png', buffer: await image.png().toBuffer() };
}

test('acceptance 6: a view-once photo cannot be reopened, and its file is gone', async ({
    openApp,
}) => {
    const { ana, ben, conversationId } = await createFriendsChat();
    const [anaPage, benPage] = await openChatPages(openApp, conversationId, [ana, ben]);

    await getButton(anaPage, 'Add a photo').click();
    await pickFromGallery(anaPage, await createPhotoFile());
    await anaPage.getByRole('switch', { name: 'View once' }).click();
    await getButton(anaPage, 'Send').click();

    await getButton(benPage, 'Photo · view once').click();
    const photo = benPage.getByRole('img', { name: 'Full-size photo' });
    await expect(photo).toHaveJSProperty('naturalWidth', 400);
    expect(await listMediaIds(ana)).toHaveLength(1);
    const viewerUrl = benPage.url();
    await getButton(benPage, 'Close photo').click();

    await getButton(benPage, 'Opened').click();
    await expect(benPage.getByText('This photo has already been opened.')).toBeVisible();
    await expect(getButton(anaPage, 'Opened')).toBeVisible();
    await expect.poll(() => listMediaIds(ana)).toEqual([]);

    await benPage.goto(viewerUrl);
    await expect(benPage.getByRole('alert')).toHaveText('This photo has already been opened.');
    await expect(photo).toHaveCount(0);
});

test('a voice note is recorded, sent, played and sought', async ({ openApp }) => {
    const { ana, ben, conversationId } = await createFriendsChat();
    const [anaPage, benPage] = await openChatPages(openApp, conversationId, [ana, ben]);

    await test.step('a cancelled recording is dropped', async () => {
        await getButton(anaPage, 'Record a voice note').click();
        await getButton(anaPage, 'Cancel recording').click();
        await expect(getComposer(anaPage)).toBeVisible();
    });

    await test.step('a recording reaches the other browser', async () => {
        await getButton(anaPage, 'Record a voice note').click();
        await expect(anaPage.getByRole('timer')).toHaveText(/0:(0[3-9]|[1-5]\d)/);
        await getButton(anaPage, 'Send voice note').click();
        await expect(getButton(benPage, 'Play voice note')).toBeVisible();
        expect(await listMessages(conversationId)).toHaveLength(1);
    });

    await test.step('it plays to its end', async () => {
        await getButton(benPage, 'Play voice note').click();
        await expect(getButton(benPage, 'Pause voice note')).toBeVisible();
        await expect(getButton(benPage, 'Play voice note')).toBeVisible();
    });

    await test.step('pressing the waveform seeks', async () => {
        const slider = benPage.getByRole('slider');
        const [{ media }] = await listMessages(conversationId);
        await slider.click();
        await expect(slider).not.toHaveAttribute('aria-valuenow', '0');
        const positionSec = Number(await slider.getAttribute('aria-valuenow'));
        expect(Math.abs(positionSec - media.durationSec / 2)).toBeLessThan(1);
    });
});

test('a recording stops at five minutes and can still be sent', async ({ openApp }) => {
    const { ana, conversationId } = await createFriendsChat();
    const [page] = await openChatPages(openApp, conversationId, [ana]);
    await getButton(page, 'Record a voice note').click();
    await expect(getButton(page, 'Stop recording')).toBeEnabled();

    await page.clock.setSystemTime(Date.now() + 301_000);

    await expect(page.getByText('Recording stopped at the 5-minute limit.')).toBeVisible();
    await expect(getButton(page, 'Stop recording')).toHaveCount(0);
    await getButton(page, 'Send voice note').click();
    await expect.poll(() => listMessages(conversationId)).toMatchObject([{ kind: 'voice' }]);
});

test('a refused microphone is explained', async ({ openApp }) => {
    const { ana, conversationId } = await createFriendsChat();
    const [page] = await openChatPages(openApp, conversationId, [ana]);
    await page.evaluate(() => {
        navigator.mediaDevices.getUserMedia = () =>
            Promise.reject(new DOMException('Denied', 'NotAllowedError'));
    });

    await getButton(page, 'Record a voice note').click();

    await expect(page.getByRole('alertdialog')).toContainText(
        'needs the microphone to record voice notes',
    );
});

test('a reel is shared to two chats, and is unavailable once its author hides it', async ({
    openApp,
}) => {
    const { ana, ben, conversationId } = await createFriendsChat();
    const [reel, groupId] = await Promise.all([publishReel(ana), createGroup(ana, [ben])]);
    const [benPage, [anaPage]] = await Promise.all([
        openApp(ben, `/post/${reel.id}`),
        openChatPages(openApp, conversationId, [ana]),
    ]);

    await getButton(benPage, 'Share to chat').click();
    await benPage.getByRole('checkbox', { name: /^Leg day/ }).click();
    await benPage.getByRole('checkbox', { name: /^Ana/ }).click();
    await getButton(benPage, 'Send to 2').click();

    await expect(getButton(anaPage, `Open reel by ${ana.handle}`).locator('img')).toBeVisible();
    await expect.poll(async () => (await listMessages(groupId)).at(-1).postId).toBe(reel.id);

    await adminDb.doc(`profiles/${ana.id}`).update({ isPrivate: true });
    await ana.call('follows', 'removeFollower', { userId: ben.id });
    await benPage.goto(`/chat/${conversationId}`);
    await expect(benPage.getByText('Post unavailable')).toBeVisible();
    await expect(getMessageList(benPage).locator('img')).toHaveCount(0);
});

test("a story reply arrives in the author's chat", async ({ openApp }) => {
    const { ana, ben, conversationId } = await createFriendsChat();
    const story = await publishStory(ana);
    const page = await openApp(ben, `/stories/${ana.id}`);

    await page.getByRole('textbox', { name: 'Reply to story' }).fill('Strong!');
    await getButton(page, 'Send reply').click();

    await expect
        .poll(() => listMessages(conversationId))
        .toMatchObject([{ kind: 'story_reply', postId: story.id, body: 'Strong!' }]);
});

test(
    'vanish mode deletes its messages after one member leaves and the other tab is killed',
    { tag: '@clock' },
    async ({ openApp }) => {
        const { ana, ben, conversationId } = await createFriendsChat();
        const [anaPage, benPage] = await openChatPages(openApp, conversationId, [ana, ben]);
        const listBodies = async () => (await listMessages(conversationId)).map(({ body }) => body);
        await typeMessage(anaPage, 'This stays');
        await expect(getButton(benPage, 'Ana: This stays')).toBeVisible();

        await anaPage.getByRole('switch', { name: 'Vanish mode' }).click();
        await expect(getMessageList(benPage)).toContainText('Ana turned on vanish mode');
        await expect(anaPage.getByRole('switch', { name: 'Vanish mode' })).toBeChecked();
        await typeMessage(anaPage, 'This vanishes');
        await expect(getButton(benPage, 'Ana: This vanishes')).toBeVisible();
        await expect(anaPage.getByText('Seen', { exact: true })).toBeVisible();

        await benPage.close();
        await getButton(anaPage, 'Back').click();
        await waitForDocument(
            `presences/${conversationId}_${ana.id}`,
            ({ isPresent }) => !isPresent,
        );
        expect(await listBodies()).toContain('This vanishes');

        await advanceClock(PRESENCE_LEASE_MS);
        await runSweeps();
        await expect.poll(listBodies).not.toContain('This vanishes');
        await getButton(anaPage, 'Inbox').click();
        await getButton(anaPage, /^Ben, /).click();
        await expect(getButton(anaPage, 'You: This stays')).toBeVisible();
        await expect(getButton(anaPage, 'You: This vanishes')).toHaveCount(0);
    },
);
