import { deleteDoc, doc } from 'firebase/firestore';
import { adminDb } from '../support/admin.js';
import { createMember, followMember, requestFollow } from '../support/members.js';
import { addComment, likePost, publishPost } from '../support/posts.js';
import { blockMember, waitForActivity } from '../support/social.js';
import { readNotifications } from '../support/standIns.js';
import waitUntil from '../support/waitUntil.js';

let author;
let actor;

async function countUnread(member) {
    const query = adminDb
        .collection('activities')
        .where('userId', '==', member.id)
        .where('isUnread', '==', true);
    return (await query.get()).size;
}

/** Resolves with all of the member's pushes once one of `kind` has arrived. */
function waitForPush(member, kind) {
    return waitUntil(async () => {
        const pushes = await readNotifications(member);
        return pushes.some((push) => push.kind === kind) && pushes;
    });
}

const makePrivate = (member) => adminDb.doc(`profiles/${member.id}`).update({ isPrivate: true });

beforeEach(async () => {
    [author, actor] = await Promise.all([createMember(), createMember()]);
});

describe('after a like', () => {
    let post;
    let row;

    beforeEach(async () => {
        post = await publishPost(author);
        await likePost(actor, post);
        [row] = await waitForActivity(author, 1);
    });

    test('an unread row opens the post', () => {
        expect(row).toMatchObject({
            kind: 'like',
            actor: { id: actor.id },
            path: `/post/${post.id}`,
            isUnread: true,
        });
    });

    test('unliking and liking again sends no second push', async () => {
        await deleteDoc(doc(actor.db, `likes/${post.id}_${actor.id}`));
        await waitForActivity(author, 0);
        await likePost(actor, post);
        await waitForActivity(author, 1);
        await addComment(actor, post, 'Strong.');

        const pushes = await waitForPush(author, 'comment');
        expect(pushes.map((push) => push.kind)).toEqual(['like', 'comment']);
    });

    test('marking as read leaves a newer row unread', async () => {
        await addComment(actor, post, 'Strong.');
        await waitForActivity(author, 2);

        await author.call('activity', 'markActivityRead', { until: row.createdAt });

        expect(await waitForActivity(author, 2)).toMatchObject([
            { kind: 'comment', isUnread: true },
            { kind: 'like', isUnread: false },
        ]);
    });

    test.each([
        ['the author blocks the actor', () => blockMember(author, actor)],
        ['the actor blocks the author', () => blockMember(actor, author)],
        [
            'the actor is banned',
            () => adminDb.doc(`profiles/${actor.id}`).update({ status: 'banned' }),
        ],
        ['the post is deleted', () => deleteDoc(doc(author.db, `posts/${post.id}`))],
    ])('the row and its badge go when %s', async (_title, hideRow) => {
        await hideRow();

        await waitUntil(async () => (await countUnread(author)) === 0);
        expect((await author.call('activity', 'listActivity')).items).toEqual([]);
    });
});

test('a second event for one comment sends no second push', async () => {
    const post = await publishPost(author);
    const commentId = await addComment(actor, post, 'Great\ndepth.');
    await adminDb.doc(`comments/${commentId}`).update({ createdAt: new Date() });
    await waitForPush(author, 'comment');
    await followMember(actor, author);

    expect(await waitForPush(author, 'follow')).toMatchObject([
        {
            body: `@${actor.handle} commented: Great depth.`,
            path: `/post/${post.id}?sheet=comments`,
        },
        { body: `@${actor.handle} started following you.`, path: `/member/${actor.id}` },
    ]);
});

test("liking one's own post adds no row", async () => {
    await likePost(author, await publishPost(author));
    await followMember(actor, author);
    await waitForPush(author, 'follow');
    expect(await countUnread(author)).toBe(1);
});

describe('after a request is approved', () => {
    beforeEach(async () => {
        await makePrivate(author);
        await requestFollow(actor, author);
        await waitForActivity(author, 1);
        await author.call('follows', 'approveFollower', { userId: actor.id });
    });

    test('the requester is told', async () => {
        expect(await waitForActivity(actor, 1)).toMatchObject([
            { kind: 'followApproval', path: `/member/${author.id}` },
        ]);
    });

    test('the request becomes a follow row that is already read', async () => {
        const rows = await waitUntil(async () => {
            const items = await waitForActivity(author, 1);
            return items[0].kind !== 'followRequest' && items;
        });
        expect(rows).toMatchObject([{ kind: 'follow', isUnread: false }]);
    });
});

test('a tagged member is told', async () => {
    const post = await publishPost(author, { taggedUserIds: [actor.id] });
    expect(await waitForActivity(actor, 1)).toMatchObject([{ kind: 'tag', post: { id: post.id } }]);
});

test('a tag in a private post is not pushed to a non-follower', async () => {
    await makePrivate(author);
    await publishPost(author, { taggedUserIds: [actor.id] });
    await followMember(author, actor);
    expect(await waitForPush(actor, 'follow')).toHaveLength(1);
});
