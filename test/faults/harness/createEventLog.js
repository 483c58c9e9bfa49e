/** Turns the writes to triggered collections into events, which a test delivers when it chooses. */
import { db } from '../../../functions/runtime/firebase.js';
import { writtenPaths } from './commitFaults.js';

const MISSING_SNAPSHOT = { exists: false, data: () => undefined };

export default function createEventLog(collectionNames) {
    const snapshotsByPath = new Map();
    const pendingEvents = [];
    writtenPaths.clear();

    function addEvent(after) {
        const { id, path, parent } = after.ref;
        const before = snapshotsByPath.get(path) ?? MISSING_SNAPSHOT;
        if (before.updateTime?.valueOf() === after.updateTime?.valueOf()) return;
        snapshotsByPath.set(path, after);
        pendingEvents.push({ collectionName: parent.id, params: { id }, data: { before, after } });
    }

    /** Adds one event for each document that changed since the previous call. */
    async function recordEvents() {
        const refs = [...writtenPaths]
            .sort()
            .map((path) => db.doc(path))
            .filter((ref) => collectionNames.includes(ref.parent.id));
        writtenPaths.clear();
        if (refs.length > 0) (await db.getAll(...refs)).forEach(addEvent);
    }

    async function takeEvents() {
        await recordEvents();
        return pendingEvents.splice(0);
    }

    return { recordEvents, takeEvents };
}
