/** The ways in which the purge treats the documents that a row of memberDocuments.js matches. */
import { FieldValue } from 'firebase-admin/firestore';
import closeCheckIn from '../gyms/checkIns/closeCheckIn.js';
import removeMedia from '../media/removeMedia.js';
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

export function removeFile({ id }, _userId, context) {
    return removeMedia(id, context);
}

export function closeVisit(activeCheckIn, _gymId, { now }) {
    return closeCheckIn(activeCheckIn.id, now);
}
