/** Moves the functions' clock. Firestore's `request.time` and the app's clock stay real. */
import { postJson, requestStandIns } from '../../dev/standIns/requestStandIns.js';
import serverServices from '../../dev/standIns/serverServices.js';

let isClockLocked = false;

/** While locked, advanceClock throws. Browser tests that run in parallel lock the clock. */
export function setClockLocked(isLocked) {
    isClockLocked = isLocked;
}

export async function advanceClock(advanceMs) {
    if (isClockLocked) {
        throw new Error('advanceClock affects other tests: give this test the tag @clock.');
    }
    await postJson('/clock', { advanceMs });
}

export async function resetClock() {
    await requestStandIns('/clock', { method: 'DELETE' });
}

export const getServerTime = () => serverServices.clock.now();
