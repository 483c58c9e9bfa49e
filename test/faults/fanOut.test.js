import { range } from 'es-toolkit';
import { joinIds } from '../../functions/domain/records.js';
import { db } from '../../functions/runtime/firebase.js';
import { countDocuments, insertDocuments } from './harness/bulkData.js';
import { interceptCommits, runUntilKilled } from './harness/commitFaults.js';
import { createMember, requestFollow, submitPost } from './harness/memberRequests.js';
import startTestServer from './harness/startTestServer.js';

let server;
beforeEach(async () => {
    server = await startTestServer();
    await createMember(server, 'author');
    await createMember(server, 'reader');
    await requestFollow(server, 'reader', 'author');
    await server.runTriggers();
});

/** The added followers' ids sort before the reader's, so a fan-out reaches the reader last. */
async function setFollowerCount(followerCount) {
    const follows = range(followerCount - 1).map((index) => {
        const followerId = `fan${index}`;
        return {
            id: joinIds(followerId, 'author'),
            followerId,
            targetId: 'author',
            status: 'active',
        };
    });
    await insertDocuments('follows', follows);
    await server.updateDocument('profiles/author', { followerCount });
    await server.runTriggers();
}

async function listHomePostIds(userId) {
    const { items } = await server.callAction(userId, 'feed', 'listHomePosts');
    return items.map((post) => post.id);
}

/** Kills the publishing trigger after it writes `lastPath`, then lets the sweeper finish. */
async function publishWithInterruption(lastPath) {
    await submitPost(server, 'author', 'squat');
    await runUntilKilled(server.runTriggers, (paths) => paths.includes(lastPath));
    expect(await listHomePostIds('reader')).toEqual([]);
    await server.runSweeper();
}

/** Publishes a post, and completes `task` and its triggers just before the fan-out commits. */
async function publishConcurrentlyWith(task) {
    async function delayFanOut(paths, sendCommit) {
        if (paths.includes('timelineEntries/reader_squat')) {
            await interceptCommits(null, () => task().then(server.runTriggers));
        }
        return sendCommit();
    }
    await submitPost(server, 'author', 'squat');
    await interceptCommits(delayFanOut, server.runTriggers);
}

test('the sweeper completes a fan-out that stopped half way', async () => {
    await setFollowerCount(1000);

    await publishWithInterruption('timelineEntries/fan0_squat');

    // The author's own timeline also has an entry.
    expect(await countDocuments(db.collection('timelineEntries'))).toBe(1001);
    expect(await countDocuments(db.collection('fanOutJobs'))).toBe(0);
});

test('a post reaches each of 20,000 followers once, although its trigger stopped half way', async () => {
    await setFollowerCount(20_000);

    await publishWithInterruption('relations/fan18000');

    const feeds = db.collection('relations').where('pullAuthorIds', '==', ['author']);
    expect(await countDocuments(feeds)).toBe(20_000);
    expect(await listHomePostIds('reader')).toEqual(['squat']);
});

test('a member who unfollows during a fan-out does not get the post', async () => {
    await publishConcurrentlyWith(() => server.deleteDocument('follows/reader_author'));
    expect(await listHomePostIds('reader')).toEqual([]);
});

test('a post that is deleted during its fan-out leaves no timeline entry', async () => {
    await publishConcurrentlyWith(() => server.deleteDocument('posts/squat'));
    expect(await countDocuments(db.collection('timelineEntries'))).toBe(0);
});
