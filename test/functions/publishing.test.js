import serverServices from '../../dev/standIns/serverServices.js';
import { MAX_PHOTO_BYTES, MAX_THUMBNAIL_BYTES } from '../../functions/domain/mediaLimits.js';
import { addDays, DAY_MS, toLocalDate } from '../../functions/domain/time.js';
import handlePendingPost from '../../functions/posts/publishPost.js';
import { adminDb, readDocument } from '../support/admin.js';
import { hasMedia, uploadImage, uploadMedia } from '../support/media.js';
import { createMember } from '../support/members.js';
import { publishPost, submitPost } from '../support/posts.js';
import { blockMember, listIds } from '../support/social.js';
import waitUntil from '../support/waitUntil.js';

const OVERLAY = { text: 'New PR', x: 0.5, y: 0.4, size: 0.08, colorId: 'red', hasBackground: true };
const RECIPE = { v: 1, filterId: 'noir', texts: [OVERLAY] };

let author;
let otherMember;

const uploadItem = async (member, fields) => ({
    ...(await uploadImage(member)),
    kind: 'image',
    ...fields,
});

async function submitTransformation(dates, overrides) {
    const media = await Promise.all(dates.map((date) => uploadItem(author, { date })));
    return submitPost(author, { type: 'transformation', media, ...overrides });
}

beforeAll(async () => {
    [author, otherMember] = await Promise.all([createMember(), createMember()]);
});

describe('content', () => {
    test('a post keeps its recipe and music', async () => {
        const fields = {
            media: [await uploadItem(author, { recipe: RECIPE })],
            musicTrackId: 'warm-up',
        };
        expect(await publishPost(author, fields)).toMatchObject(fields);
    });

    test('a URL written into a media item is dropped', async () => {
        const item = await uploadItem(author);
        const post = await publishPost(author, { media: [{ ...item, uris: { still: 'data:,' } }] });
        expect(post.media).toEqual([item]);
    });

    test.each([
        ['an unknown filter', { filterId: 'x-ray' }],
        ['a text outside the frame', { texts: [{ ...OVERLAY, x: 2 }] }],
    ])('a recipe with %s is rejected', async (_, changes) => {
        const media = [await uploadItem(author, { recipe: { ...RECIPE, ...changes } })];
        expect((await submitPost(author, { media })).state).toBe('rejected');
    });

    test.each([
        [2200, 'published'],
        [2201, 'rejected'],
    ])('a caption of %i emoji is %s', async (count, state) => {
        expect((await submitPost(author, { caption: '🏋🏽‍♀️'.repeat(count) })).state).toBe(state);
    });

    test('a reel made of a photo is rejected', async () => {
        expect((await submitPost(author, { type: 'reel' })).state).toBe('rejected');
    });

    test('a story expires 24 hours after it is created', async () => {
        const { expiresAt, createdAt } = await publishPost(author, { type: 'story' });
        expect(expiresAt.toMillis() - createdAt.toMillis()).toBe(DAY_MS);
    });
});

describe('files', () => {
    test("another member's file is rejected", async () => {
        const post = await submitPost(author, { media: [await uploadItem(otherMember)] });
        expect(post.rejectionReason).toMatch("couldn't find that upload");
    });

    test('a file that another post uses is rejected', async () => {
        const { media } = await publishPost(author);
        expect((await submitPost(author, { media })).rejectionReason).toMatch('already in use');
    });

    test.each([
        ['id', MAX_PHOTO_BYTES],
        ['thumbnailId', MAX_THUMBNAIL_BYTES],
    ])('a file at %s of more than %i bytes is rejected', async (field, maxBytes) => {
        const metadata = { kind: 'image', contentType: 'image/webp' };
        const id = await uploadMedia(author, Buffer.alloc(maxBytes + 1), metadata);
        const post = await submitPost(author, {
            media: [await uploadItem(author, { [field]: id })],
        });
        expect(post.rejectionReason).toBe('That file is too large.');
    });

    test('deleting a post removes its files', async () => {
        const {
            id,
            media: [photo],
        } = await publishPost(author);
        await adminDb.doc(`posts/${id}`).delete();
        const attachedMedia = adminDb.collection('media').where('parentPath', '==', `posts/${id}`);
        await waitUntil(async () => (await attachedMedia.get()).empty);
        expect([await hasMedia(photo.id), await hasMedia(photo.thumbnailId)]).toEqual([
            false,
            false,
        ]);
    });
});

test('a duplicate delivery a day later changes neither the post nor the streak', async () => {
    const { id, media } = await publishPost(author);
    const readState = () =>
        Promise.all([
            readDocument(`posts/${id}`),
            readDocument(`streaks/${author.id}`),
            hasMedia(media[0].id),
        ]);
    const expectedState = await readState();

    const change = { id, ref: adminDb.doc(`posts/${id}`), after: { id, state: 'pending' } };
    await handlePendingPost(change, { services: serverServices, now: Date.now() + DAY_MS });
    expect(await readState()).toEqual(expectedState);
});

describe('a transformation', () => {
    test("may end on the author's own today", async () => {
        const utcOffsetMin = 14 * 60;
        const dates = ['2024-01-01', toLocalDate(Date.now(), utcOffsetMin)];
        const post = await submitTransformation(dates, { utcOffsetMin });
        expect(post).toMatchObject({ state: 'published', media: dates.map((date) => ({ date })) });
    });

    test.each([
        ['equal dates', ['2024-03-01', '2024-03-01'], 'later than the before date'],
        ['a future date', ['2024-03-01', addDays(toLocalDate(Date.now(), 0), 2)], 'in the future'],
    ])('with %s is rejected', async (_, dates, reason) => {
        expect((await submitTransformation(dates)).rejectionReason).toMatch(reason);
    });
});

describe('tags', () => {
    test('leave out repeats, the author, unknown ids and blocks in both directions', async () => {
        const [blocker, blocked] = await Promise.all([createMember(), createMember()]);
        await blockMember(blocker, author);
        await blockMember(author, blocked);
        const taggedUserIds = [
            otherMember.id,
            otherMember.id,
            author.id,
            'unknown',
            blocker.id,
            blocked.id,
        ];
        expect((await publishPost(author, { taggedUserIds })).taggedUserIds).toEqual([
            otherMember.id,
        ]);
    });

    test('drop a gym id that is not a gym', async () => {
        expect(await publishPost(author, { gymId: otherMember.id })).toMatchObject({
            gymId: null,
            gymName: null,
        });
    });

    test('are listed without the members that the viewer blocked', async () => {
        const [viewer, blocked] = await Promise.all([createMember(), createMember()]);
        await blockMember(viewer, blocked);
        const post = await publishPost(author, { taggedUserIds: [blocked.id, otherMember.id] });
        expect(await listIds(viewer, 'posts', 'listTaggedMembers', { postId: post.id })).toEqual([
            otherMember.id,
        ]);
    });

    test("of a private account's post are hidden from a non-follower", async () => {
        const post = await publishPost(await createMember({ isPrivate: true }), {
            taggedUserIds: [author.id],
        });
        expect(
            await listIds(otherMember, 'posts', 'listTaggedMembers', { postId: post.id }),
        ).toEqual([]);
    });
});
