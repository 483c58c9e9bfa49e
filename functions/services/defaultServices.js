/**
 * The server's service interfaces, with what each does when the entry point supplies no adapter.
 *
 * mediaStore.getMetadata(id) -> Promise<{ ownerId, kind, contentType, byteLength } | null>
 * mediaStore.download(id, filePath) -> Promise<void>
 * mediaStore.upload(filePath, { ownerId, kind, contentType }) -> Promise<{ id }>
 * mediaStore.remove(id) -> Promise<void>, also when the file is already gone
 * mediaStore.listByOwner(ownerId) -> Promise<string[]>
 * mediaStore.getUrl(id) -> string | null
 * notifier.send(userId, { kind, title, body, path }, tokens) -> Promise<void>
 * mailer.send({ to, subject, text }) -> Promise<void>
 * sms.send({ to, text }) -> Promise<void>
 * clock.now() -> Promise<number>, in ms since the epoch
 * crashSink.write(entry) -> Promise<void>
 */
import * as logger from 'firebase-functions/logger';
import UserError from '../domain/UserError.js';

function createUnconfiguredMethod(featureName) {
    return async () => {
        throw new UserError(`${featureName} is not set up for this app yet.`);
    };
}

const rejectMediaCall = createUnconfiguredMethod('Photo and video storage');

export default {
    mediaStore: {
        getMetadata: rejectMediaCall,
        download: rejectMediaCall,
        upload: rejectMediaCall,
        remove: rejectMediaCall,
        listByOwner: async () => [],
        getUrl: () => null,
    },
    notifier: { send: async () => {} },
    mailer: { send: createUnconfiguredMethod('Sending email') },
    sms: { send: createUnconfiguredMethod('Sending text messages') },
    clock: { now: async () => Date.now() },
    crashSink: { write: async (entry) => logger.write({ ...entry, severity: 'ERROR' }) },
};
