/**
 * Creates the one trigger of a collection, which runs every area's handler for it.
 * Events arrive at least once and in any order, so each handler must be idempotent.
 */
import { onDocumentWritten } from 'firebase-functions/firestore';
import { toRecord } from '../domain/records.js';
import { db } from './firebase.js';
import runHandlers from './runHandlers.js';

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
        await runHandlers(handlers, change, { services, now: await services.clock.now() });
    });
}
