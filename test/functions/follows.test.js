import { range } from 'es-toolkit';
import { deleteDoc, doc, updateDoc } from 'firebase/firestore';
import createDocuments from '../../dev/seed/createDocuments.js';
import { readDocument, waitForDocument } from '../support/admin.js';
import { createMember, followMember, requestFollow } from '../support/members.js';
import { publishPost } from '../support/posts.js';
import { listIds } from '../support/social.js';

let owner;
let requester;
let followPath;

const answerRequest = (action) => owner.call('follows', action, { userId: requester.id });

beforeEach(async () => {
    [owner, requester] = await Promise.all([createMember({ isPrivate: true }), createMember()]);
    followPath = await requestFollow(requester, owner);
});

test('a request is listed under requests, not under followers', async () => {
    expect(await listIds(owner, 'follows', 'listFollowRequests')).toEqual([requester.id]);
    expect(
        await listIds(owner, 'follows', 'listConnections', { userId: owner.id, kind: 'followers' }),
    ).toEqual([]);
});

test('approving twice counts one follower', async () => {
    await Promise.all([answerRequest('approveFollower'), answerRequest('approveFollower')]);

    const profile = await waitForDocument(
        `profiles/${owner.id}`,
        ({ followerCount }) => followerCount > 0,
    );
    expect(profile.followerCount).toBe(1);
});

test('the requester cannot approve their own request', async () => {
    await expect(
        requester.call('follows', 'approveFollower', { userId: owner.id }),
    ).rejects.toThrow();
    expect(await readDocument(followPath)).toMatchObject({ status: 'requested' });
});

test('declining deletes the request', async () => {
    await answerRequest('removeFollower');
    expect(await readDocument(followPath)).toBeUndefined();
});

test('a cancelled request cannot be approved', async () => {
    await deleteDoc(doc(requester.db, followPath));
    await expect(answerRequest('approveFollower')).rejects.toThrow('That request was cancelled.');
});

test('a removed follower loses access at once', async () => {
    const post = await publishPost(owner);
    const getVisibleIds = () => listIds(requester, 'posts', 'getPosts', { postIds: [post.id] });
    await answerRequest('approveFollower');
    expect(await getVisibleIds()).toEqual([post.id]);

    await answerRequest('removeFollower');

    expect(await getVisibleIds()).toEqual([]);
});

test('going public approves a waiting request', async () => {
    await updateDoc(doc(owner.db, `profiles/${owner.id}`), { isPrivate: false });

    const follow = await waitForDocument(followPath, ({ status }) => status !== 'requested');
    expect(follow.status).toBe('active');
});

test("a row carries the caller's own follow status", async () => {
    const other = await createMember();
    await followMember(owner, other);

    const { items } = await requester.call('follows', 'listConnections', {
        userId: other.id,
        kind: 'followers',
    });

    expect(items).toMatchObject([{ id: owner.id, followStatus: 'requested' }]);
});

test('the cursor after a page of hidden followers names none of them, and resumes the list', async () => {
    const target = await createMember();
    const followerIds = [owner.id, ...range(20).map((index) => `hidden-${index}`)];
    await createDocuments(
        followerIds.map((followerId, index) => ({
            path: `follows/${followerId}_${target.id}`,
            followerId,
            targetId: target.id,
            status: 'active',
            createdAt: index,
        })),
    );
    const input = { userId: target.id, kind: 'followers' };

    const { nextCursor: cursor } = await requester.call('follows', 'listConnections', input);

    expect(cursor).toMatch(/^[\da-f]+$/);
    expect(Buffer.from(cursor, 'hex').includes('hidden')).toBe(false);
    expect(await listIds(requester, 'follows', 'listConnections', { ...input, cursor })).toEqual([
        owner.id,
    ]);
});
