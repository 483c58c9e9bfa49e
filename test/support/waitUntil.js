/** Polls `condition` until it returns a truthy value, and resolves with that value. */
import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;
const DEFAULT_TIMEOUT_MS = 30_000;

export default async function waitUntil(
    condition,
    { timeoutMs = DEFAULT_TIMEOUT_MS, description = String(condition) } = {},
) {
    const deadline = Date.now() + timeoutMs;
    while (Date.now() < deadline) {
        const value = await condition();
        if (value) {
            return value;
        }
        await delay(POLL_INTERVAL_MS);
    }
    throw new Error(`Timed out after ${timeoutMs} ms waiting until: ${description}`);
}
