import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { deleteDoc, doc, updateDoc } from 'firebase/firestore';
import { joinIds } from '../../functions/domain/records.js';
import { DAY_MS } from '../../functions/domain/time.js';
import rankPost from '../../functions/explore/rankPost.js';
import { adminDb, readDocument, waitForDeletion, waitForDocument } from '../support/admin.js';
import { advanceClock } from '../support/clock.js';
import { encryptCursor } from '../support/cursors.js';
import { listExplorePosts, publishRankedPost } from '../support/explore.js';
import { createMember, followMember } from '../support/members.js';
import { likePost, publishPost } from '../support/posts.js';
import { blockMember } from '../support/social.js';

const category = 'abs';

let author;
let viewer;
let post;

const setPrivate = (isPrivate) => updateDoc(doc(author.db, `profiles/${author.id}`), { isPrivate });
const deliverPublishEvent = (published) =>
    rankPost({ id: published.id, before: null, after: published });

async function listAuthorPostIds({ cursor, listedCategory = category } = {}) {
    const posts = await listExplorePosts(viewer, listedCategory, cursor);
    return posts.filter(({ authorId }) => authorId === author.id).map(({ id }) => id);
}

/** Resolves with the post's raised score. */
async function likeAndWaitForScore() {
    await likePost(viewer, post);
    return (await waitForDocument(`exploreEntries/${post.id}`, ({ score }) => score > post.score))
        .score;
}

beforeEach(async () => {
    [author, viewer] = await Promise.all([createMember(), createMember()]);
    post = await publishRankedPost(author, { category });
});

describe('ranking', () => {
    test('a like lifts a post above a slightly newer one', async () => {
        const newer = await publishRankedPost(author, { category });
        expect(await listAuthorPostIds()).toEqual([newer.id, post.id]);
        await likeAndWaitForScore();
        expect(await listAuthorPostIds()).toEqual([post.id, newer.id]);
    });

    test('a post from the next day outranks one like', async () => {
        await likeAndWaitForScore();
        await advanceClock(DAY_MS);
        const newer = await publishRankedPost(author, { category });
        expect(await listAuthorPostIds()).toEqual([newer.id, post.id]);
    });
});

describe('paging', () => {
    test('25 posts with one timestamp are each listed once', async () => {
        const copyIds = range(24).map(() => randomUUID());
        const stored = await readDocument(`posts/${post.id}`);
        await Promise.all(copyIds.map((id) => adminDb.doc(`posts/${id}`).set(stored)));
        for (const id of copyIds) await waitForDocument(`exploreEntries/${id}`);

        expect((await listAuthorPostIds()).sort()).toEqual([post.id, ...copyIds].sort());
    });

    test('a post that loses a like does not repeat on a later page', async () => {
        const cursor = await encryptCursor(viewer, {
            value: await likeAndWaitForScore(),
            id: post.id,
        });
        await deleteDoc(doc(viewer.db, `likes/${joinIds(post.id, viewer.id)}`));
        await waitForDocument(`posts/${post.id}`, ({ likeCount }) => likeCount === 0);
        await deliverPublishEvent(post);

        expect(await listAuthorPostIds({ cursor })).toEqual([]);
    });
});

describe('what is listed', () => {
    test('a post is absent from other categories', async () => {
        expect(await listAuthorPostIds({ listedCategory: 'crossfit' })).toEqual([]);
    });

    test('a story is not listed', async () => {
        await deliverPublishEvent(await publishPost(author, { type: 'story', category }));
        expect(await listAuthorPostIds()).toEqual([post.id]);
    });

    test('going private hides old posts at once, from followers too', async () => {
        await followMember(viewer, author);
        await setPrivate(true);
        expect(await listAuthorPostIds()).toEqual([]);
    });

    test('going public again lists old posts', async () => {
        await setPrivate(true);
        await waitForDeletion(`exploreEntries/${post.id}`);
        await setPrivate(false);
        await waitForDocument(`exploreEntries/${post.id}`);
        expect(await listAuthorPostIds()).toEqual([post.id]);
    });

    test('a block hides the blocker from the blocked member', async () => {
        await blockMember(author, viewer);
        expect(await listAuthorPostIds()).toEqual([]);
    });

    test('a block hides the blocked member from the blocker', async () => {
        await blockMember(viewer, author);
        expect(await listAuthorPostIds()).toEqual([]);
    });

    test("a banned author's post is not listed", async () => {
        await adminDb.doc(`profiles/${author.id}`).update({ status: 'banned' });
        expect(await listAuthorPostIds()).toEqual([]);
    });

    test('a removed post is not listed', async () => {
        await adminDb.doc(`posts/${post.id}`).update({ state: 'removed' });
        expect(await listAuthorPostIds()).toEqual([]);
    });

    test('a publish event that arrives after the deletion leaves no entry', async () => {
        await deleteDoc(doc(author.db, `posts/${post.id}`));
        await waitForDeletion(`exploreEntries/${post.id}`);
        await deliverPublishEvent(post);
        expect(await readDocument(`exploreEntries/${post.id}`)).toBeUndefined();
    });
});
