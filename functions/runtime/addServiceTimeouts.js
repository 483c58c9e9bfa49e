/**
 * Makes each adapter call reject after a timeout. A function's own timeout does not stop its code,
 * so a stalled download would otherwise hold the instance's transcode slot indefinitely.
 */
import { mapValues } from 'es-toolkit/object';
import { withTimeout } from 'es-toolkit/promise';
import { MINUTE_MS, SECOND_MS } from '../domain/time.js';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
const TRANSFER_TIMEOUT_MS = 3 * MINUTE_MS;

const TIMEOUTS_MS = {
    mediaStore: {
        getMetadata: REQUEST_TIMEOUT_MS,
        download: TRANSFER_TIMEOUT_MS,
        upload: TRANSFER_TIMEOUT_MS,
        remove: REQUEST_TIMEOUT_MS,
        listByOwner: TRANSFER_TIMEOUT_MS,
    },
    notifier: { send: REQUEST_TIMEOUT_MS },
    mailer: { send: REQUEST_TIMEOUT_MS },
    sms: { send: REQUEST_TIMEOUT_MS },
    crashSink: { write: REQUEST_TIMEOUT_MS },
};

function addTimeouts(service, timeoutsMs) {
    const timedMethods = mapValues(
        timeoutsMs,
        (timeoutMs, methodName) =>
            (...args) =>
                withTimeout(() => service[methodName](...args), timeoutMs),
    );
    return Object.setPrototypeOf(timedMethods, service);
}

export default function addServiceTimeouts(services) {
    return {
        ...services,
        ...mapValues(TIMEOUTS_MS, (timeoutsMs, name) => addTimeouts(services[name], timeoutsMs)),
    };
}
