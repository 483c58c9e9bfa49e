/**
 * Reversible changes to documents. A change is `{ path, before, after }`, where `before` and
 * `after` hold the changed fields. For a deletion, `before` is the document and `after` is null.
 */
import { isEqual, mapValues } from 'es-toolkit';
import { db } from '../runtime/firebase.js';

function readFields(snapshot, fields) {
    return mapValues(fields, (_value, name) => snapshot.get(name) ?? null);
}

function isApplied(snapshot, after) {
    if (after === null) return !snapshot.exists;
    return snapshot.exists && isEqual(readFields(snapshot, after), after);
}

/** Returns a list of one change, or of none if the document is missing or already matches. */
export function planChange(snapshot, after) {
    if (!snapshot.exists || isApplied(snapshot, after)) return [];
    const before = after ? readFields(snapshot, after) : snapshot.data();
    return [{ path: snapshot.ref.path, before, after }];
}

export function applyChanges(transaction, changes) {
    for (const { path, after } of changes) {
        if (after) transaction.update(db.doc(path), after);
        else transaction.delete(db.doc(path));
    }
}

/** Returns false if reverting would overwrite a later edit or recreate a deleted document. */
export async function canRevertChanges(transaction, changes) {
    const snapshots = await Promise.all(changes.map(({ path }) => transaction.get(db.doc(path))));
    return snapshots.every((snapshot, index) => isApplied(snapshot, changes[index].after));
}

export function revertChanges(transaction, changes) {
    for (const { path, before, after } of changes) {
        if (after) transaction.update(db.doc(path), before);
        else transaction.create(db.doc(path), before);
    }
}
