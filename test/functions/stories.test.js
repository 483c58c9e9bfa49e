import { range } from 'es-toolkit';
import { deleteDoc, doc } from 'firebase/firestore';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../functions/domain/time.js';
import { adminDb, readDocument, waitForDeletion } from '../support/admin.js';
import { advanceClock } from '../support/clock.js';
import { listMediaIds } from '../support/media.js';
import { createMember, followMember } from '../support/members.js';
import { publishStory, viewStory } from '../support/reelsAndStories.js';
import runSweeps from '../support/runSweeps.js';
import waitUntil from '../support/waitUntil.js';

const getIds = ({ items }) => items.map((item) => item.id);
const listTray = (member, cursor) => member.call('stories', 'listTrayStories', { cursor });
const listStoriesBy = (member, { id }) =>
    member.call('stories', 'listAuthorStories', { authorId: id });
const listViewers = (member, { id }) => member.call('stories', 'listStoryViewers', { storyId: id });

let author;
let follower;
let story;

/** Copies the story into the follower's timeline, with the same timestamp. Returns the new ids. */
async function copyStory(copyCount) {
    const { id: storyId, ...fields } = story;
    const entry = await readDocument(`timelineEntries/${follower.id}_${storyId}`);
    const postIds = range(copyCount).map((index) => `${storyId}-${index}`);
    const batch = adminDb.batch();
    for (const postId of postIds) {
        batch.set(adminDb.doc(`posts/${postId}`), fields);
        batch.set(adminDb.doc(`timelineEntries/${follower.id}_${postId}`), { ...entry, postId });
    }
    await batch.commit();
    return postIds;
}

beforeEach(async () => {
    [author, follower] = await Promise.all([createMember(), createMember()]);
    await followMember(follower, author);
    story = await publishStory(author);
});

test('a story stays out of the Home feed', async () => {
    expect(getIds(await follower.call('feed', 'listHomePosts', {}))).toEqual([]);
});

test('a view marks the story as seen for that member only', async () => {
    await viewStory(follower, story);

    expect((await listTray(follower)).items).toMatchObject([{ id: story.id, isSeen: true }]);
    expect((await listTray(author)).items).toMatchObject([{ id: story.id, isSeen: false }]);
});

test('with the sweep stopped, a story shows at +23:59 and is gone at +24:00', async () => {
    await advanceClock(DAY_MS - MINUTE_MS);
    expect(getIds(await listTray(follower))).toEqual([story.id]);
    expect(getIds(await listStoriesBy(follower, author))).toEqual([story.id]);

    await advanceClock(MINUTE_MS);
    expect(getIds(await listTray(follower))).toEqual([]);
    expect(getIds(await listStoriesBy(follower, author))).toEqual([]);
    expect(await readDocument(`posts/${story.id}`)).toBeDefined();
});

test('the sweep keeps a live story', async () => {
    await advanceClock(23 * HOUR_MS);
    await runSweeps();

    expect(await readDocument(`posts/${story.id}`)).toBeDefined();
});

test('the sweep purges an expired story with its media, views and timeline entries', async () => {
    await viewStory(follower, story);
    await advanceClock(DAY_MS);

    await runSweeps();

    expect(await readDocument(`posts/${story.id}`)).toBeUndefined();
    await waitForDeletion(`storyViews/${story.id}_${follower.id}`);
    await waitForDeletion(`timelineEntries/${follower.id}_${story.id}`);
    await waitUntil(async () => (await listMediaIds(author)).length === 0);
});

test('a deleted story leaves the tray at once', async () => {
    await deleteDoc(doc(author.db, `posts/${story.id}`));

    expect(getIds(await listTray(follower))).toEqual([]);
});

test('the tray pages through stories with one timestamp, each once', async () => {
    const expectedIds = [story.id, ...(await copyStory(14))];

    const firstPage = await listTray(follower);
    const secondPage = await listTray(follower, firstPage.nextCursor);

    expect(firstPage.items).toHaveLength(12);
    expect([...getIds(firstPage), ...getIds(secondPage)].sort()).toEqual(expectedIds.sort());
});

test('a story that expires before older ones does not end the tray', async () => {
    await copyStory(14);
    const [firstId] = getIds(await listTray(follower));
    await adminDb.doc(`posts/${firstId}`).update({ expiresAt: story.createdAt });

    const { nextCursor } = await listTray(follower);

    expect((await listTray(follower, nextCursor)).items).toHaveLength(3);
});

test("a private account's stories are hidden from a non-follower", async () => {
    await adminDb.doc(`profiles/${author.id}`).update({ isPrivate: true });

    expect(getIds(await listStoriesBy(await createMember(), author))).toEqual([]);
});

test('the author sees who viewed, without themselves', async () => {
    await Promise.all([viewStory(follower, story), viewStory(author, story)]);

    expect(getIds(await listViewers(author, story))).toEqual([follower.id]);
});

test('only the author gets the view count', async () => {
    await Promise.all([viewStory(follower, story), viewStory(author, story)]);

    expect((await listTray(author)).items[0].viewCount).toBe(1);
    expect((await listTray(follower)).items[0]).not.toHaveProperty('viewCount');
});

test('only the author can list the viewers', async () => {
    await expect(listViewers(follower, story)).rejects.toThrow('This story is unavailable.');
});
