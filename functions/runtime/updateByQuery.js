/** Applies `fields` to every document that matches a query. Safe to rerun. */
import runForEachDocument from './runForEachDocument.js';
import { ignoreMissingDocument } from './writeConflicts.js';

export default function updateByQuery(query, fields) {
    return runForEachDocument(query.select(), ({ ref }) =>
        ref.update(fields).catch(ignoreMissingDocument),
    );
}
