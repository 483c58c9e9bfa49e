/**
 * Binds uploaded files to the one document that shows them, after checking their owner and size.
 * A file belongs to a single document, so deleting that document can safely remove it.
 */
import { FORMAT_VERSION } from '../domain/records.js';
import UserError from '../domain/UserError.js';
import { db } from '../runtime/firebase.js';
import verifyUpload from './verifyUpload.js';

/** @param files `[{ id, kind, maxBytes }]` */
export default async function attachMedia({ files, ownerId, parentPath }, context) {
    await Promise.all(files.map((file) => verifyUpload(file, ownerId, context)));

    const refs = files.map(({ id }) => db.collection('media').doc(id));
    await db.runTransaction(async (transaction) => {
        const snapshots = await transaction.getAll(...refs);
        if (snapshots.some((media) => media.exists && media.get('parentPath') !== parentPath)) {
            throw new UserError('That file is already in use. Choose it again.');
        }
        files.forEach(({ kind }, index) => {
            transaction.set(refs[index], { v: FORMAT_VERSION, ownerId, kind, parentPath });
        });
    });
}
