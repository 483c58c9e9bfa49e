/** Creates, reads and counts large numbers of documents. */
import { chunk, range } from 'es-toolkit';
import { db } from '../../../functions/runtime/firebase.js';
import { writtenPaths } from './commitFaults.js';

const BATCH_SIZE = 500;

export async function countDocuments(query) {
    return (await query.count().get()).data().count;
}

export async function readAllDocuments() {
    const collections = await db.listCollections();
    const results = await Promise.all(collections.map((collection) => collection.get()));
    return results.flatMap(({ docs }) => docs);
}

/** Writes `[{ id, ...fields }]` as existing data, which causes no event. */
export async function insertDocuments(collectionName, records) {
    for (const batchRecords of chunk(records, BATCH_SIZE)) {
        const batch = db.batch();
        batchRecords.forEach(({ id, ...fields }) =>
            batch.set(db.doc(`${collectionName}/${id}`), fields),
        );
        await batch.commit();
    }
    writtenPaths.clear();
}

/** Copies a member's User document and profile `count` times. Resolves with the copies' ids. */
export async function cloneMember(templateId, count) {
    const ids = range(count).map((index) => `${templateId}${index}`);
    const user = (await db.doc(`users/${templateId}`).get()).data();
    const profile = (await db.doc(`profiles/${templateId}`).get()).data();
    await insertDocuments(
        'users',
        ids.map((id) => ({ ...user, id, address: `${id}@example.com` })),
    );
    await insertDocuments(
        'profiles',
        ids.map((id) => ({ ...profile, id, handle: id })),
    );
    return ids;
}
