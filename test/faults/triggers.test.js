import { uniq } from 'es-toolkit';
import createRandom from '../../dev/seed/createRandom.js';
import areas from '../../functions/areas.js';
import listTriggers from '../../functions/runtime/listTriggers.js';
import changeCommunity from './harness/changeCommunity.js';
import { runWithRestarts } from './harness/commitFaults.js';
import createCommunity from './harness/createCommunity.js';
import readServerState from './harness/readServerState.js';
import startTestServer, { deliverInOrder } from './harness/startTestServer.js';

const random = createRandom(1);
const shuffleEvents = (events) => random.pickItems(events, events.length);

async function runScenario(deliverEvents) {
    const allEvents = [];
    const server = await startTestServer({
        deliverEvents(events, deliverEvent) {
            allEvents.push(...events);
            return deliverEvents(events, deliverEvent);
        },
    });
    await createCommunity(server);
    await changeCommunity(server);
    return { server, events: allEvents, state: await readServerState(server) };
}

let baseline;
beforeAll(async () => {
    baseline = await runScenario(deliverInOrder);
});

test('the scenario fires every trigger that an area registers', () => {
    const listCollectionNames = (items) => uniq(items.map((item) => item.collectionName)).sort();
    expect(listCollectionNames(baseline.events)).toEqual(listCollectionNames(listTriggers(areas)));
});

describe('with every event delivered twice and out of order', () => {
    let result;
    beforeAll(async () => {
        result = await runScenario((events, deliverEvent) =>
            deliverInOrder(shuffleEvents([...events, ...events]), deliverEvent),
        );
    });

    test('the documents and files equal those of a single ordered delivery', () => {
        expect(result.state).toEqual(baseline.state);
    });

    test('no push is sent twice', () => {
        // Different vanishing messages have the same push text.
        const pushes = result.server.pushes.filter((push) => !push.endsWith('Vanishing message'));
        expect(pushes).not.toEqual([]);
        expect(pushes).toEqual(uniq(pushes));
    });

    test('redelivering every old event afterwards changes nothing', async () => {
        const { server, events, state } = result;
        const pushCount = server.pushes.length;

        await deliverInOrder(shuffleEvents(events), server.deliverEvent);

        expect(await readServerState(server)).toEqual(state);
        expect(server.pushes.slice(pushCount)).toEqual([]);
    });
});

test('triggers that are killed after each commit and retried reach the same state', async () => {
    const { state } = await runScenario((events, deliverEvent) =>
        deliverInOrder(events, (event) => runWithRestarts(() => deliverEvent(event))),
    );
    expect(state).toEqual(baseline.state);
});
