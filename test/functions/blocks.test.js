import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { SHARD_SIZE } from '../../functions/blocks/blockedIdShards.js';
import { adminDb, readDocument, waitForDeletion, waitForDocument } from '../support/admin.js';
import { createMember, followMember, makeFriends, requestFollow } from '../support/members.js';
import { addComment, publishPost } from '../support/posts.js';
import { blockMember, listIds, unblockAll } from '../support/social.js';

let ana;
let ben;

async function canFind(viewer, member) {
    return (await listIds(viewer, 'search', 'searchProfiles', { text: member.handle })).includes(
        member.id,
    );
}

const listBlocked = (member, cursor) => member.call('blocks', 'listBlockedMembers', { cursor });
const readFollows = () =>
    Promise.all([`follows/${ana.id}_${ben.id}`, `follows/${ben.id}_${ana.id}`].map(readDocument));

beforeEach(async () => {
    [ana, ben] = await Promise.all([createMember({ isPrivate: true }), createMember()]);
});

test('a block removes follows and requests both ways', async () => {
    await Promise.all([followMember(ana, ben), requestFollow(ben, ana)]);
    await blockMember(ana, ben);
    expect(await readFollows()).toEqual([undefined, undefined]);
});

test("a block removes each member's tag from the other's posts, and no other tag", async () => {
    const [cam] = await Promise.all([createMember(), makeFriends(ana, ben)]);
    const posts = await Promise.all([
        publishPost(ana, { taggedUserIds: [ben.id, cam.id] }),
        publishPost(ben, { taggedUserIds: [ana.id, cam.id] }),
    ]);

    await blockMember(ana, ben);

    for (const { id } of posts) {
        const post = await waitForDocument(
            `posts/${id}`,
            ({ taggedUserIds }) => taggedUserIds.length < 2,
        );
        expect(post.taggedUserIds).toEqual([cam.id]);
    }
});

test("a block deletes the blocked member's comments on the blocker's posts only", async () => {
    const [blockerPost, otherPost] = await Promise.all([publishPost(ben), publishPost(ana)]);
    const deletedId = await addComment(ana, blockerPost, 'Nice lift');
    const keptId = await addComment(ana, otherPost, 'Thanks, all');

    await blockMember(ben, ana);

    await waitForDeletion(`comments/${deletedId}`);
    expect(await readDocument(`comments/${keptId}`)).toBeDefined();
});

test('unblocking makes both members visible again', async () => {
    await blockMember(ana, ben);
    await unblockAll(ana);
    expect([await canFind(ana, ben), await canFind(ben, ana)]).toEqual([true, true]);
});

test('unblocking restores no follow', async () => {
    await makeFriends(ana, ben);
    await blockMember(ana, ben);
    await unblockAll(ana);
    expect(await readFollows()).toEqual([undefined, undefined]);
});

test('after simultaneous mutual blocks, one unblock leaves the pair hidden', async () => {
    await Promise.all([blockMember(ana, ben), blockMember(ben, ana)]);
    await unblockAll(ana);
    expect([await canFind(ana, ben), await canFind(ben, ana)]).toEqual([false, false]);
});

test('blocking twice lists one row', async () => {
    await blockMember(ana, ben);
    await blockMember(ana, ben);
    expect((await listBlocked(ana)).items).toMatchObject([{ handle: ben.handle }]);
});

test('a member cannot block themselves', async () => {
    await expect(blockMember(ana, ana)).rejects.toThrow("You can't block yourself.");
});

test('the blocked member cannot lift the block, even with its row id', async () => {
    await blockMember(ana, ben);
    const [{ id: rowId }] = (await listBlocked(ana)).items;
    await ben.call('blocks', 'unblockMember', { rowId });
    expect(await canFind(ben, ana)).toBe(false);
});

test("blocking back does not reveal the blocker's profile", async () => {
    await blockMember(ana, ben);
    await blockMember(ben, ana);
    expect((await listBlocked(ben)).items).toEqual([
        { id: expect.any(String), name: 'Liftfolk member', handle: null, photo: null },
    ]);
});

describe('a member whose first shard of blocked ids is full', () => {
    beforeEach(async () => {
        await adminDb.doc(`relations/${ben.id}`).update({
            blockedIds: range(SHARD_SIZE).map((index) => `blocker${index}`),
            blockInsertCount: SHARD_SIZE,
        });
        await blockMember(ana, ben);
    });

    test('cannot see the next member who blocks them', async () => {
        expect(await canFind(ben, ana)).toBe(false);
    });

    test('has a relations document that stops growing', async () => {
        expect((await readDocument(`relations/${ben.id}`)).blockedIds).toHaveLength(SHARD_SIZE);
    });

    test('sees that member again once unblocked', async () => {
        await unblockAll(ana);
        expect(await canFind(ben, ana)).toBe(true);
    });
});

describe('25 blocks with one timestamp', () => {
    let pages;

    beforeEach(async () => {
        const batch = adminDb.batch();
        const shared = { blockerId: ana.id, displayName: 'Jules', createdAt: new Date() };
        for (const blockedId of range(25).map((index) => `hiddenUser${index}`)) {
            batch.set(adminDb.doc(`blocks/${ana.id}_${blockedId}`), {
                ...shared,
                blockedId,
                rowId: randomUUID(),
            });
        }
        await batch.commit();
        const firstPage = await listBlocked(ana);
        pages = [firstPage, await listBlocked(ana, firstPage.nextCursor)];
    });

    test('are each listed once', () => {
        const rowIds = pages.flatMap((page) => page.items.map((row) => row.id));
        expect([rowIds.length, new Set(rowIds).size]).toEqual([25, 25]);
    });

    test('reveal no member id in a row or cursor', () => {
        expect(JSON.stringify(pages)).not.toContain('hiddenUser');
    });
});
