/**
 * Runs the server's trigger handlers in this process for every document that changed since the
 * previous call, and repeats until the handlers' own writes cause no further change.
 */
import { groupBy, Semaphore, sortBy } from 'es-toolkit';
import { adminDb } from '../stack/admin.js';
import areas from '../../functions/areas.js';
import { toRecord } from '../../functions/domain/records.js';
import listTriggers from '../../functions/runtime/listTriggers.js';
import runHandlers from '../../functions/runtime/runHandlers.js';
import getServicesAt from './getServicesAt.js';

const MAX_CONCURRENT_GROUPS = 8;

const triggers = listTriggers(areas).map((trigger) => ({ ...trigger, snapshotsById: new Map() }));

async function detectEvents(trigger) {
    const previous = trigger.snapshotsById;
    const { docs } = await adminDb.collection(trigger.collectionName).get();
    const current = new Map(docs.map((snapshot) => [snapshot.id, snapshot]));
    trigger.snapshotsById = current;

    return [...new Set([...previous.keys(), ...current.keys()])]
        .map((id) => ({ id, before: previous.get(id), after: current.get(id) }))
        .filter(({ before, after }) => !before || !after?.updateTime.isEqual(before.updateTime))
        .map(({ id, before, after }) => ({
            handlers: trigger.handlers,
            change: {
                id,
                ref: (after ?? before).ref,
                before: before ? toRecord(before) : null,
                after: after ? toRecord(after) : null,
                changedAt: after?.updateTime,
            },
        }));
}

/** Events with the same key update the same documents, so they run one at a time. */
function getContentionKey({ change: { id, before, after } }) {
    const { conversationId, postId, authorId, targetId } = after ?? before;
    return conversationId ?? postId ?? authorId ?? targetId ?? id;
}

async function runEvents(events) {
    const semaphore = new Semaphore(MAX_CONCURRENT_GROUPS);
    const groups = Object.values(groupBy(sortBy(events, ['now']), getContentionKey));
    await Promise.all(
        groups.map(async (group) => {
            await semaphore.acquire();
            for (const { handlers, change, now } of group) {
                await runHandlers(handlers, change, { services: getServicesAt(now), now });
            }
            semaphore.release();
        }),
    );
}

/** Marks every change so far as handled. */
export async function skipPendingEvents() {
    await Promise.all(triggers.map(detectEvents));
}

export default async function runTriggers() {
    // A new document's events run at its `createdAt`; all others run at the real time.
    const creationTimesByPath = new Map();

    function addEventTime(event) {
        const { ref, before, after } = event.change;
        if (!before) creationTimesByPath.set(ref.path, after.createdAt);
        return { ...event, now: creationTimesByPath.get(ref.path) ?? Date.now() };
    }

    let events;
    do {
        events = (await Promise.all(triggers.map(detectEvents))).flat();
        await runEvents(events.map(addEventTime));
    } while (events.length > 0);
}
