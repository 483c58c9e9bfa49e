/** Creates the caller's gym inside a transaction. A gym's id is its owner's user id. */
import { getCell } from '../domain/grid.js';
import { FORMAT_VERSION } from '../domain/records.js';
import { buildSearchPrefixes } from '../domain/searchTerms.js';
import { db } from '../runtime/firebase.js';

export default function createGym(transaction, gym, { viewer, now }) {
    transaction.create(db.doc(`gyms/${viewer.id}`), {
        ...gym,
        v: FORMAT_VERSION,
        ownerUserId: viewer.id,
        cell: getCell(gym),
        searchPrefixes: buildSearchPrefixes(gym.name),
        createdAt: new Date(now),
    });
}
