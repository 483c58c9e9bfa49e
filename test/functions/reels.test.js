import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { adminDb, readDocument } from '../support/admin.js';
import buildPendingPost from '../../dev/seed/buildPendingPost.js';
import serverServices from '../../dev/standIns/serverServices.js';
import publishPost from '../../functions/posts/publishPost.js';
import { downloadMedia, hasMedia, listMediaIds } from '../support/media.js';
import { createDocument, createMember } from '../support/members.js';
import { submitPost } from '../support/posts.js';
import { publishReel, uploadVideo } from '../support/reelsAndStories.js';
import { generateClip } from '../support/video.js';
import waitUntil from '../support/waitUntil.js';

const submitReel = (member, item) => submitPost(member, { type: 'reel', media: [item] });

async function listReelIds(member, postId) {
    const { items } = await member.call('stories', 'listReels', { postId });
    return items.map((reel) => reel.id);
}

async function expectOnlyFilesOf({ media: [{ id, posterId, thumbnailId }] }, member) {
    const expectedIds = [id, posterId, thumbnailId];
    await waitUntil(async () => (await listMediaIds(member)).length === expectedIds.length);
    expect(await listMediaIds(member)).toEqual(expect.arrayContaining(expectedIds));
}

describe('a published reel', () => {
    let author;
    let reel;

    beforeAll(async () => {
        author = await createMember();
        const clip = await generateClip({ durationSec: 3, size: '720x1280', frameRate: 1 });
        reel = await publishReel(author, { media: [await uploadVideo(author, clip)] });
    });

    test('has the measured size and length, not the stated ones', () => {
        expect(reel.media[0]).toMatchObject({
            width: 720,
            height: 1280,
            durationSec: expect.closeTo(3, 0),
        });
    });

    test.each([
        ['posterId', 720],
        ['thumbnailId', 360],
    ])('has a %s that the server made, %d pixels wide', async (field, expectedWidth) => {
        const { width } = await sharp(await downloadMedia(reel.media[0][field])).metadata();
        expect(width).toBe(expectedWidth);
    });

    test('no longer has its upload', () => expectOnlyFilesOf(reel, author));
});

test('a clip over 60 s is refused, whatever length the post states', async () => {
    const author = await createMember();
    const item = await uploadVideo(author, await generateClip({ durationSec: 61 }));

    expect(await submitReel(author, item)).toMatchObject({
        state: 'rejected',
        rejectionReason: 'Trim the video to 60 seconds or less.',
    });
});

test('a file that is not media is refused', async () => {
    const author = await createMember();
    const item = await uploadVideo(author, Buffer.from('5x5 squat, 3x8 bench'));

    expect(await submitReel(author, item)).toMatchObject({
        state: 'rejected',
        rejectionReason: expect.stringContaining("isn't a video we can read"),
    });
});

test("another member's upload is refused and left in place", async () => {
    const [uploader, other] = await Promise.all([createMember(), createMember()]);
    const item = await uploadVideo(uploader);

    expect((await submitReel(other, item)).state).toBe('rejected');
    expect(await hasMedia(item.id)).toBe(true);
});

test('a duplicate delivery of the trigger leaves no orphaned file', async () => {
    const author = await createMember();
    const ref = adminDb.doc(`posts/${randomUUID()}`);
    const now = Date.now();
    const media = [await uploadVideo(author)];
    const pendingPost = buildPendingPost(author, { type: 'reel', media, tappedAt: now });

    await createDocument(author, ref.path, pendingPost);
    const after = { ...pendingPost, id: ref.id, createdAt: now };
    const changedAt = (await ref.get()).createTime;
    const change = { id: ref.id, ref, before: null, after, changedAt };
    await publishPost(change, { services: serverServices, now });

    await expectOnlyFilesOf(await readDocument(ref.path), author);
});

describe('the reels pager', () => {
    let olderReel;
    let newerReel;
    let privateReel;

    beforeAll(async () => {
        const [author, privateAuthor] = await Promise.all([
            createMember(),
            createMember({ isPrivate: true }),
        ]);
        olderReel = await publishReel(author);
        newerReel = await publishReel(author);
        privateReel = await publishReel(privateAuthor);
    });

    test('starts with the opened reel and continues with the visible others', async () => {
        const createdIds = [olderReel.id, newerReel.id, privateReel.id];
        const ids = await listReelIds(await createMember(), olderReel.id);
        expect(ids.filter((id) => createdIds.includes(id))).toEqual([olderReel.id, newerReel.id]);
    });

    test('is empty when the opened reel is hidden from the caller', async () => {
        expect(await listReelIds(await createMember(), privateReel.id)).toEqual([]);
    });
});
