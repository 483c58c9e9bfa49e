/** Saves every document, so that each test can undo its own writes without rebuilding the data. */
import { db } from '../../../functions/runtime/firebase.js';
import { readAllDocuments } from './bulkData.js';
import { interceptCommits } from './commitFaults.js';

export default async function createCheckpoint() {
    const snapshots = await readAllDocuments();
    const dataByPath = new Map(snapshots.map((snapshot) => [snapshot.ref.path, snapshot.data()]));

    async function restoreDocuments(paths) {
        const batch = db.batch();
        for (const path of new Set(paths)) {
            if (dataByPath.has(path)) batch.set(db.doc(path), dataByPath.get(path));
            else batch.delete(db.doc(path));
        }
        await batch.commit();
    }

    function runAndRollBack(task) {
        const changedPaths = [];
        function recordCommit(paths, sendCommit) {
            changedPaths.push(...paths);
            return sendCommit();
        }
        return interceptCommits(recordCommit, task).finally(() => restoreDocuments(changedPaths));
    }

    return { runAndRollBack };
}
