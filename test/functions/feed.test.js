import { range } from 'es-toolkit';
import { deleteDoc, doc } from 'firebase/firestore';
import { toLocalDate } from '../../functions/domain/time.js';
import { adminDb, readDocument, waitForDeletion, waitForDocument } from '../support/admin.js';
import { createMember, followMember } from '../support/members.js';
import { likePost, publishPost } from '../support/posts.js';

const listHome = (member, cursor) => member.call('feed', 'listHomePosts', { cursor });

async function listHomeIds(member) {
    const ids = [];
    let cursor = null;
    do {
        const page = await listHome(member, cursor);
        ids.push(...page.items.map((post) => post.id));
        cursor = page.nextCursor;
    } while (cursor);
    return ids;
}

let author;
let follower;

beforeEach(async () => {
    [author, follower] = await Promise.all([createMember(), createMember()]);
});

test('Home holds own and followed posts, newest first', async () => {
    await followMember(follower, author);
    const older = await publishPost(author);
    const newer = await publishPost(follower);

    expect(await listHomeIds(follower)).toEqual([newer.id, older.id]);
});

test('following adds earlier posts to Home', async () => {
    const post = await publishPost(author);
    await followMember(follower, author);
    await waitForDocument(`timelineEntries/${follower.id}_${post.id}`);

    expect(await listHomeIds(follower)).toEqual([post.id]);
});

test('unfollowing removes the posts from Home', async () => {
    await followMember(follower, author);
    const post = await publishPost(author);
    await deleteDoc(doc(follower.db, `follows/${follower.id}_${author.id}`));
    await waitForDeletion(`timelineEntries/${follower.id}_${post.id}`);

    expect(await listHomeIds(follower)).toEqual([]);
});

test('25 posts with one timestamp are each paged exactly once', async () => {
    const { id, ...post } = await publishPost(author);
    const entry = await readDocument(`timelineEntries/${author.id}_${id}`);
    const copyIds = range(24).map((index) => `${id}-${index}`);
    const batch = adminDb.batch();
    for (const postId of copyIds) {
        batch.set(adminDb.doc(`posts/${postId}`), post);
        batch.set(adminDb.doc(`timelineEntries/${author.id}_${postId}`), { ...entry, postId });
    }
    await batch.commit();

    expect((await listHomeIds(author)).sort()).toEqual([id, ...copyIds].sort());
});

describe('an author above the fan-out limit', () => {
    let pushedPost;
    let pulledPost;

    beforeEach(async () => {
        await followMember(follower, author);
        pushedPost = await publishPost(author);
        await waitForDocument(`profiles/${author.id}`, (profile) => profile.followerCount === 1);
        await adminDb.doc(`profiles/${author.id}`).update({ followerCount: 5001 });
        pulledPost = await publishPost(author);
    });

    test('writes no timeline entry for a follower', async () => {
        expect(
            await readDocument(`timelineEntries/${follower.id}_${pulledPost.id}`),
        ).toBeUndefined();
    });

    test("is merged into a follower's Home without repeats", async () => {
        expect(await listHomeIds(follower)).toEqual([pulledPost.id, pushedPost.id]);
    });

    test('reaches a later follower', async () => {
        const newcomer = await createMember();
        await followMember(newcomer, author);
        await waitForDocument(`relations/${newcomer.id}`, ({ pullAuthorIds }) => pullAuthorIds);

        expect(await listHomeIds(newcomer)).toEqual([pulledPost.id, pushedPost.id]);
    });
});

test('a first post starts the streak', async () => {
    const tappedAt = Date.now() - 1000;
    await publishPost(author, { tappedAt });

    expect(await readDocument(`streaks/${author.id}`)).toMatchObject({
        current: 1,
        best: 1,
        lastActiveDate: toLocalDate(tappedAt, 0),
    });
});

test('the like count follows likes and unlikes', async () => {
    const post = await publishPost(author);
    await Promise.all([likePost(author, post), likePost(follower, post)]);
    await waitForDocument(`posts/${post.id}`, ({ likeCount }) => likeCount === 2);
    await deleteDoc(doc(follower.db, `likes/${post.id}_${follower.id}`));
    await waitForDocument(`posts/${post.id}`, ({ likeCount }) => likeCount === 1);

    expect((await listHome(author)).items).toMatchObject([{ likeCount: 1, isLiked: true }]);
});
