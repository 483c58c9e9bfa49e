import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '../../functions/domain/time.js';
import { adminDb, readDocument, waitForDeletion } from '../support/admin.js';
import {
    createFriendsGroup,
    createGroup,
    openDirectChat,
    sendPhoto,
    sendUpload,
    sendVoiceNote,
} from '../support/chat.js';
import { advanceClock } from '../support/clock.js';
import { downloadMedia, hasMedia, uploadImage } from '../support/media.js';
import runSweeps from '../support/runSweeps.js';

let ana, ben, cho, groupId, directId;

const openPhoto = (member, { messageId }, requestId = 'first') =>
    member.call('chat', 'openViewOnce', { messageId, requestId });
const closePhoto = (member, { messageId }, requestId = 'first') =>
    member.call('chat', 'closeViewOnce', { messageId, requestId });
const sendViewOnce = (conversationId = directId) =>
    sendPhoto(ana, conversationId, { viewOnce: true });

async function viewPhoto(member, photo) {
    await openPhoto(member, photo);
    await closePhoto(member, photo);
}

async function countStoredFiles({ id, thumbnailId }) {
    return (await Promise.all([id, thumbnailId].map(hasMedia))).filter(Boolean).length;
}

beforeAll(async () => {
    ({ ana, ben, cho, conversationId: groupId } = await createFriendsGroup());
    directId = await openDirectChat(ana, ben);
});

describe('a photo', () => {
    async function buildAttachInput() {
        return {
            conversationId: directId,
            messageId: randomUUID(),
            upload: { type: 'photo', ...(await uploadImage(ana)) },
        };
    }

    test("cannot be someone else's upload", async () => {
        const upload = { type: 'photo', ...(await uploadImage(ben)) };
        await expect(sendUpload(ana, directId, { kind: 'media', upload })).rejects.toThrow(
            "couldn't find that upload",
        );
    });

    test('gives the same result when it is attached twice', async () => {
        const input = await buildAttachInput();
        const media = await ana.call('chat', 'attachToMessage', input);
        expect(await ana.call('chat', 'attachToMessage', input)).toEqual(media);
    });

    test('leaves the store when its message is unsent', async () => {
        const { messageId, upload } = await sendPhoto(ana, directId);
        await ana.call('chat', 'unsendMessage', { messageId });
        await waitForDeletion(`messageAttachments/${messageId}`);
        expect(await countStoredFiles(upload)).toBe(0);
    });

    test('is swept only if its message never arrives', async () => {
        const abandoned = await buildAttachInput();
        await ana.call('chat', 'attachToMessage', abandoned);
        const sent = await sendPhoto(ana, directId);
        await advanceClock(8 * DAY_MS);
        await runSweeps();
        expect(await countStoredFiles(abandoned.upload)).toBe(0);
        expect(await countStoredFiles(sent.upload)).toBe(2);
    });
});

describe('a voice note', () => {
    test("replaces a browser's Opus upload with AAC", async () => {
        const { upload, media } = await sendVoiceNote(ana, directId);
        expect((await downloadMedia(media.id)).includes('mp4a')).toBe(true);
        expect(await hasMedia(upload.id)).toBe(false);
    });

    test('of five minutes is accepted', async () => {
        const { media } = await sendVoiceNote(ana, directId, { durationSec: 300 });
        expect(media.durationSec).toBeCloseTo(300, 0);
    });

    test('of more than five minutes is refused', async () => {
        await expect(sendVoiceNote(ana, directId, { durationSec: 305 })).rejects.toThrow(
            'up to 5 minutes',
        );
    });

    test('that is not audio is refused', async () => {
        await expect(
            sendVoiceNote(ana, directId, { bytes: Buffer.from('not audio') }),
        ).rejects.toThrow("couldn't read that recording");
    });
});

describe('a view-once photo', () => {
    test('has no file id in its message', async () => {
        const { messageId, upload } = await sendViewOnce();
        expect(JSON.stringify(await readDocument(`messages/${messageId}`))).not.toContain(
            upload.id,
        );
    });

    test('opens as the uploaded bytes', async () => {
        const photo = await sendViewOnce();
        const bytes = await downloadMedia(photo.upload.id);
        expect((await openPhoto(ben, photo)).dataUri).toBe(
            `data:image/webp;base64,${bytes.toString('base64')}`,
        );
    });

    test('opens again for a retry of the same request', async () => {
        const photo = await sendViewOnce();
        const firstResult = await openPhoto(ben, photo);
        expect(await openPhoto(ben, photo)).toEqual(firstResult);
    });

    test('is refused on a second device', async () => {
        const photo = await sendViewOnce();
        await openPhoto(ben, photo);
        await expect(openPhoto(ben, photo, 'second')).rejects.toThrow('already been opened');
    });

    test('is refused to its sender', async () => {
        await expect(openPhoto(ana, await sendViewOnce())).rejects.toThrow('unavailable');
    });

    test('is refused to a non-member', async () => {
        await expect(openPhoto(cho, await sendViewOnce())).rejects.toThrow('unavailable');
    });

    test('leaves the store when the viewer closes', async () => {
        const photo = await sendViewOnce();
        await viewPhoto(ben, photo);
        expect(await countStoredFiles(photo.upload)).toBe(0);
    });

    test('is swept after its lease only if it was opened', async () => {
        const [opened, unopened] = [await sendViewOnce(), await sendViewOnce()];
        await openPhoto(ben, opened);
        await advanceClock(6 * MINUTE_MS);
        await runSweeps();
        expect(await hasMedia(opened.upload.id)).toBe(false);
        expect(await hasMedia(unopened.upload.id)).toBe(true);
    });

    test('is kept in a report made from inside the viewer', async () => {
        const photo = await sendViewOnce();
        const bytes = await downloadMedia(photo.upload.id);
        await openPhoto(ben, photo);
        await ben.call('moderation', 'submitReport', {
            targetType: 'message',
            targetId: photo.messageId,
            reason: 'sexual',
        });
        await closePhoto(ben, photo);
        const { docs } = await adminDb
            .collection('reports')
            .where('targetId', '==', photo.messageId)
            .get();
        expect(await downloadMedia(docs[0].get('content').media[0].id)).toEqual(bytes);
    });

    test('in a group is refused to a member who has closed it', async () => {
        const photo = await sendViewOnce(groupId);
        await viewPhoto(ben, photo);
        await expect(openPhoto(ben, photo)).rejects.toThrow('already been opened');
    });

    test('in a group is deleted after the last member', async () => {
        const photo = await sendViewOnce(groupId);
        await viewPhoto(ben, photo);
        expect(await hasMedia(photo.upload.id)).toBe(true);
        await viewPhoto(cho, photo);
        expect(await hasMedia(photo.upload.id)).toBe(false);
    });

    test('in a group is deleted when the last member yet to open it leaves', async () => {
        const conversationId = await createGroup(ana, [ben, cho]);
        const photo = await sendViewOnce(conversationId);
        await viewPhoto(ben, photo);
        await cho.call('chat', 'leaveGroup', { conversationId });
        expect(await hasMedia(photo.upload.id)).toBe(false);
    });
});
