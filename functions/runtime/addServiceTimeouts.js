/**
 * Makes each adapter call reject after a timeout. A function's own timeout does not stop its code,
 * so a stalled download would otherwise hold the instance's transcode slot indefinitely.
 */
import { withTimeout } from 'es-toolkit/promise';
import { MINUTE_MS, SECOND_MS } from '../domain/time.js';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
const TRANSFER_TIMEOUT_MS = 3 * MINUTE_MS;

function addTimeout(service, methodName, timeoutMs = REQUEST_TIMEOUT_MS) {
    return (...args) => withTimeout(() => service[methodName](...args), timeoutMs);
}

export default function addServiceTimeouts(services) {
    const { mediaStore, notifier, mailer, sms, crashSink } = services;
    return {
        ...services,
        mediaStore: {
            getMetadata: addTimeout(mediaStore, 'getMetadata'),
            download: addTimeout(mediaStore, 'download', TRANSFER_TIMEOUT_MS),
            upload: addTimeout(mediaStore, 'upload', TRANSFER_TIMEOUT_MS),
            remove: addTimeout(mediaStore, 'remove'),
            listByOwner: addTimeout(mediaStore, 'listByOwner', TRANSFER_TIMEOUT_MS),
            getUrl: (id) => mediaStore.getUrl(id),
        },
        notifier: { send: addTimeout(notifier, 'send') },
        mailer: { send: addTimeout(mailer, 'send') },
        sms: { send: addTimeout(sms, 'send') },
        crashSink: { write: addTimeout(crashSink, 'write') },
    };
}
