/**
 * Sweep: deletes Auth records that never got a User document.
 * Auth cannot be queried by age, so each run scans one page and stores where it stopped.
 */
import { FORMAT_VERSION } from '../domain/records.js';
import { DAY_MS, HOUR_MS } from '../domain/time.js';
import { auth, db } from '../runtime/firebase.js';
import loadRecords from '../runtime/loadRecords.js';
import runForEach from '../runtime/runForEach.js';
import deleteSignUp from './deleteSignUp.js';

const PAGE_SIZE = 500;
const MIN_AGE_MS = HOUR_MS;
// Earlier scans checked older records, so their User documents are not read again.
const MAX_AGE_MS = 30 * DAY_MS;

function isCandidate(authUser, now) {
    const ageMs = now - Date.parse(authUser.metadata.creationTime);
    return ageMs >= MIN_AGE_MS && ageMs <= MAX_AGE_MS;
}

export default async function deleteUnregisteredAuthUsers(context) {
    const cursorRef = db.doc('sweepCursors/authUsers');
    const cursor = await cursorRef.get();
    const page = await auth.listUsers(PAGE_SIZE, cursor.get('pageToken') ?? undefined);

    const candidateIds = page.users
        .filter((authUser) => isCandidate(authUser, context.now))
        .map(({ uid }) => uid);
    const users = await loadRecords('users', candidateIds);
    const unregisteredIds = candidateIds.filter((id) => !users.has(id));

    // Saved first, so that a failing deletion does not stop the scan. The next cycle retries it.
    await cursorRef.set({ v: FORMAT_VERSION, pageToken: page.pageToken ?? null });
    await runForEach(unregisteredIds, (id) => deleteSignUp(id, context), { concurrency: 1 });
}
