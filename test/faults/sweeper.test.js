import { difference } from 'es-toolkit';
import { MODERATION_RETENTION_MS } from '../../functions/domain/moderation.js';
import { DAY_MS, HOUR_MS } from '../../functions/domain/time.js';
import { auth } from '../../functions/runtime/firebase.js';
import loadRecord from '../../functions/runtime/loadRecord.js';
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
