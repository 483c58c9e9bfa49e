/** Writes documents as members' phones would, each given as { path, createdAt (ms), ...fields }. */
import { chunk } from 'es-toolkit';
import { FORMAT_VERSION } from '../../functions/domain/records.js';
import { adminDb } from '../stack/admin.js';

const BATCH_SIZE = 500;

export default async function createDocuments(documents) {
    for (const batchDocuments of chunk(documents, BATCH_SIZE)) {
        const batch = adminDb.batch();
        for (const { path, createdAt = Date.now(), ...fields } of batchDocuments) {
            const data = { v: FORMAT_VERSION, createdAt: new Date(createdAt), ...fields };
            batch.set(adminDb.doc(path), data);
        }
        await batch.commit();
    }
}
