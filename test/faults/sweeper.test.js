import { difference, range } from 'es-toolkit';
import { MODERATION_RETENTION_MS } from '../../functions/domain/moderation.js';
import { DAY_MS, HOUR_MS } from '../../functions/domain/time.js';
import { FINAL_PASS_DELAY_MS } from '../../functions/privacy/purgeDeletedAccounts.js';
import { auth, db } from '../../functions/runtime/firebase.js';
import loadRecord from '../../functions/runtime/loadRecord.js';
import sweepQuery from '../../functions/runtime/sweepQuery.js';
import { countDocuments, insertDocuments } from './harness/bulkData.js';
import { runWithRestarts } from './harness/commitFaults.js';
import createCommunity from './harness/createCommunity.js';
import { registerAccount, uploadPhoto } from './harness/memberRequests.js';
import readServerState from './harness/readServerState.js';
import startTestServer from './harness/startTestServer.js';

const UNTIL_TOMORROW_EVENING_MS = DAY_MS + 19 * HOUR_MS;

/** Lets everything in the community expire, and sweeps through `runSweeper(server)`. */
async function sweepCommunity(runSweeper) {
    const server = await startTestServer();
    await createCommunity(server);
    await registerAccount(server, 'abandoned');
    await auth.createUser({ uid: 'unregistered' });
    await server.callAction('ana', 'chat', 'openViewOnce', { messageId: 'secret', requestId: 'r' });
    const stateBefore = await readServerState(server);

    for (const durationMs of [UNTIL_TOMORROW_EVENING_MS, MODERATION_RETENTION_MS]) {
        server.advanceClock(durationMs);
        await runSweeper(server);
        await server.runTriggers();
    }
    const authUserIds = (await auth.listUsers()).users.map(({ uid }) => uid);
    return { stateBefore, state: await readServerState(server), authUserIds };
}

test('a sweeper that is killed after each commit and rerun reaches the same state', async () => {
    const baseline = await sweepCommunity((server) => server.runSweeper());
    const interrupted = await sweepCommunity((server) => runWithRestarts(server.runSweeper));

    expect(difference(baseline.stateBefore, baseline.state)).not.toEqual([]);
    expect(interrupted).toEqual(baseline);
});

/** Deletes the member who uses every feature, and runs both purge passes through `runSweeper`. */
async function purgeMember(runSweeper) {
    const server = await startTestServer();
    await createCommunity(server);
    await server.callAction('ana', 'privacy', 'deleteAccount');
    await server.runTriggers();

    for (const durationMs of [0, FINAL_PASS_DELAY_MS]) {
        server.advanceClock(durationMs);
        await runSweeper(server);
        await server.runTriggers();
    }
    return readServerState(server);
}

// Each of about 45 restarts repeats the purge's queries from the first, so keep this member small.
test('an account purge that is killed after each commit and rerun reaches the same state', async () => {
    const baseline = await purgeMember((server) => server.runSweeper());
    const interrupted = await purgeMember((server) => runWithRestarts(server.runSweeper));

    expect(baseline.filter((line) => /(?<![a-z])ana(?![a-z])/.test(line))).toEqual([]);
    expect(interrupted).toEqual(baseline);
});

test('an item that always fails does not hold up the rest of its sweep', async () => {
    const server = await startTestServer();
    await registerAccount(server, 'first');
    await registerAccount(server, 'second');
    uploadPhoto(server, 'first', 'avatar');
    server.mediaStore.remove = () => Promise.reject(new Error('The media store is down.'));
    server.advanceClock(DAY_MS);

    await expect(server.runSweeper()).rejects.toThrow('The media store is down.');

    expect(await loadRecord('users', 'second')).toBeNull();
});

describe('a sweep of five expired stories', () => {
    const pageSize = 2;
    const expired = db.collection('posts').where('expiresAt', '<=', new Date(1000));
    const deleteStory = (story) => story.ref.delete();

    beforeEach(async () => {
        await startTestServer();
        const stories = range(5).map((index) => ({ id: `story${index}`, expiresAt: new Date(0) }));
        await insertDocuments('posts', stories);
    });

    test('continues past its first page', async () => {
        await sweepQuery(expired.select('expiresAt'), deleteStory, { pageSize });
        expect(await countDocuments(expired)).toBe(0);
    });

    test('continues past a page whose every item fails', async () => {
        const deleteAfterFirstPage = (story) =>
            story.id < 'story2' ? Promise.reject(new Error('Write failed.')) : deleteStory(story);
        await expect(sweepQuery(expired, deleteAfterFirstPage, { pageSize })).rejects.toThrow(
            'Write failed.',
        );
        expect(await countDocuments(expired)).toBe(2);
    });

    test('stops after the page that spends its time budget', async () => {
        await sweepQuery(expired, deleteStory, { pageSize, timeBudgetMs: 0 });
        expect(await countDocuments(expired)).toBe(3);
    });
});
