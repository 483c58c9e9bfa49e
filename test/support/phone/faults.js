/** Decides the outcome of each storage and network step of a simulated phone. Needs fake timers. */
import { delay, noop } from 'es-toolkit';
import { MINUTE_MS } from '../../../functions/domain/time.js';

/** `isApplied` is whether the step takes effect, and `outcome` is what the app observes. */
const FAULTS = {
    none: { isApplied: true, outcome: 'reply' },
    drop: { isApplied: false, outcome: 'error' },
    lostReply: { isApplied: true, outcome: 'error' },
    stallBefore: { isApplied: false, outcome: 'stall' },
    stallAfter: { isApplied: true, outcome: 'stall' },
    lateArrival: { isApplied: true, outcome: 'stall', delayMs: 5 * MINUTE_MS },
    killBefore: { isApplied: false, outcome: 'kill' },
    killAfter: { isApplied: true, outcome: 'kill' },
};
const LATENCIES_MS = { read: 1, write: 1, remove: 1, firestore: 50, functions: 50, upload: 200 };

export const appProcess = { id: 0, isRunning: false, onKill: noop };

let chooseFault = noop;

/** @param choose `(stepName)` returns a key of FAULTS, or undefined. Steps are keys of LATENCIES_MS. */
export function injectFaults(choose) {
    chooseFault = choose;
}

export function clearFaults() {
    injectFaults(noop);
}

const waitForever = () => new Promise(noop);

export async function runStep(stepName, applyEffect) {
    const { id: processId, isRunning } = appProcess;
    await delay(LATENCIES_MS[stepName]);
    if (!isRunning || !appProcess.isRunning || appProcess.id !== processId) return waitForever();

    const { isApplied, outcome, delayMs } = FAULTS[chooseFault(stepName) ?? 'none'];
    if (delayMs) await delay(delayMs);
    const reply = isApplied ? Promise.resolve().then(applyEffect) : Promise.resolve();
    if (outcome === 'reply') return reply;

    await reply.catch(noop);
    if (outcome === 'error') throw new Error(`Injected failure in a ${stepName} step.`);
    if (outcome === 'kill') appProcess.onKill();
    return waitForever();
}
