/**
 * Creates the one trigger of a collection, which runs every area's handler for it.
 * Events arrive at least once and in any order, so each handler must be idempotent.
 */
import { GrpcStatus } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/firestore';
import * as logger from 'firebase-functions/logger';
import { toRecord } from '../domain/records.js';
import UserError from '../domain/UserError.js';
import { db } from './firebase.js';
import runHandlers from './runHandlers.js';

/** Firestore also reports an expired transaction, which a retry can fix, as INVALID_ARGUMENT. */
function isPermanentError(error) {
    const isInvalidRequest =
        error.code === GrpcStatus.INVALID_ARGUMENT && !/transaction/i.test(error.message);
    return isInvalidRequest || error instanceof UserError;
}

/** Throwing makes the platform deliver the event again, to every handler of the collection. */
function rethrowIfRetryable(aggregateError) {
    if (!aggregateError.errors.every(isPermanentError)) throw aggregateError;
    logger.error('A trigger failed with a permanent error and is not retried.', aggregateError);
}

export default function createTrigger({ collectionName, handlers, options }, services) {
    const document = `${collectionName}/{id}`;
    return onDocumentWritten({ ...options, document, retry: true }, async ({ params, data }) => {
        // The emulator also reports the deletion of a document that did not exist.
        if (!data.before.exists && !data.after.exists) return;
        const change = {
            id: params.id,
            ref: db.collection(collectionName).doc(params.id),
            before: toRecord(data.before),
            after: toRecord(data.after),
            changedAt: data.after.updateTime,
        };
        const context = { services, now: await services.clock.now() };
        await runHandlers(handlers, change, context).catch(rethrowIfRetryable);
    });
}
