/** The ways in which the purge treats the documents that a row of memberDocuments.js matches. */
import { FieldValue } from 'firebase-admin/firestore';
import closeCheckIn from '../gyms/checkIns/closeCheckIn.js';
import runForEachDocument from '../runtime/runForEachDocument.js';
import updateByQuery from '../runtime/updateByQuery.js';

export function keepMatches() {}

/** Creates a step that calls `purgeDocument(snapshot, userId, context)` for each match. */
export function forEachMatch(purgeDocument) {
    return (query, userId, context) =>
        runForEachDocument(query, (snapshot) => purgeDocument(snapshot, userId, context));
}

export function setFields(fields) {
    return (query) => updateByQuery(query, fields);
}

export function removeFromArray(field) {
    return (query, userId) => updateByQuery(query, { [field]: FieldValue.arrayRemove(userId) });
}

/** The record is deleted last, so that a rerun still finds the file. */
export async function removeFile({ id, ref }, _userId, { services }) {
    await services.mediaStore.remove(id);
    await ref.delete();
}

export function closeVisit(activeCheckIn, _gymId, { now }) {
    return closeCheckIn(activeCheckIn.id, now);
}
