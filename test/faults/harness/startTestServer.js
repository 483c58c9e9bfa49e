/** Runs the deployable functions in this process, on an empty project and a stopped clock. */
import { LOOPBACK_HOST } from '../../../dev/stack/environment.js';
import createFunctions from '../../../functions/createFunctions.js';
import { FORMAT_VERSION } from '../../../functions/domain/records.js';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../../functions/domain/time.js';
import { db } from '../../../functions/runtime/firebase.js';
import clearProject from './clearProject.js';
import createEventLog from './createEventLog.js';
import createMemoryMediaStore from './createMemoryMediaStore.js';

const SWEEP_INTERVAL_MS = 5 * MINUTE_MS;
/** Midnight UTC today, so that no test crosses a date boundary by accident. */
const START_TIME = Math.floor(Date.now() / DAY_MS) * DAY_MS;

function buildAuth(uid, now) {
    const authTimeSec = Math.floor(now / SECOND_MS);
    const firebase = { sign_in_provider: 'password' };
    return {
        uid,
        token: { sub: uid, email: `${uid}@example.com`, auth_time: authTimeSec, firebase },
    };
}

/** @param deliverEvents `(events, deliverEvent)` decides the order and number of deliveries. */
export default async function startTestServer({ deliverEvents = deliverInOrder } = {}) {
    await clearProject();
    let now = START_TIME;
    const pushes = [];
    const mediaStore = createMemoryMediaStore();
    const discardMessage = async () => {};
    const { api, triggers, sweeper } = createFunctions({
        mediaStore,
        clock: { now: async () => now },
        notifier: {
            send: async (userId, { body, path }) => pushes.push(`${userId} ${path} ${body}`),
        },
        mailer: { send: discardMessage },
        sms: { send: discardMessage },
        crashSink: { write: discardMessage },
    });
    const { recordEvents, takeEvents } = createEventLog(Object.keys(triggers));
    const deliverEvent = (event) => triggers[event.collectionName].run(event);

    /** Each request from a member has its own time and its own events. */
    async function runRequest(sendRequest) {
        now += 1;
        const result = await sendRequest();
        await recordEvents();
        return result;
    }

    function callAction(userId, area, action, input) {
        const request = {
            data: { action, input },
            auth: buildAuth(userId, now),
            rawRequest: { ip: LOOPBACK_HOST },
        };
        return runRequest(() => api[area].run(request));
    }

    /** Delivers the pending events, then those that their handlers cause, until none is left. */
    async function runTriggers() {
        for (let events = await takeEvents(); events.length > 0; events = await takeEvents()) {
            await deliverEvents(events, deliverEvent);
        }
    }

    return {
        mediaStore,
        pushes,
        callAction,
        setDocument: (path, fields) =>
            runRequest(() =>
                db.doc(path).set({ v: FORMAT_VERSION, createdAt: new Date(now), ...fields }),
            ),
        updateDocument: (path, fields) => runRequest(() => db.doc(path).update(fields)),
        deleteDocument: (path) => runRequest(() => db.doc(path).delete()),
        takeEvents,
        deliverEvent,
        runTriggers,
        runSweeper() {
            now += SWEEP_INTERVAL_MS;
            return sweeper.run();
        },
        getTime: () => now,
        advanceClock(durationMs) {
            now += durationMs;
        },
    };
}

export async function deliverInOrder(events, deliverEvent) {
    for (const event of events) await deliverEvent(event);
}
