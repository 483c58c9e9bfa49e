/** In a transaction: lists the document changes that remove a case's target. It only reads. */
import { omit } from 'es-toolkit';
import { buildMessage } from '../domain/chat.js';
import { db } from '../runtime/firebase.js';
import { planChange } from './documentChanges.js';

/**
 * `fieldsByPath` gives each document's new fields, or null to delete it. The files attached to
 * `mediaParentPath` move to the decision, so that nothing deletes them while it can be undone.
 */
const REMOVALS = {
    post: (id) => ({ fieldsByPath: { [`posts/${id}`]: { state: 'removed' } } }),
    comment: (id) => ({ fieldsByPath: { [`comments/${id}`]: null } }),
    user: (id) => ({
        fieldsByPath: { [`profiles/${id}`]: { photo: null, bio: '' } },
        mediaParentPath: `profiles/${id}`,
    }),
    datingCard: (id) => ({
        fieldsByPath: { [`datingProfiles/${id}`]: { enabled: false, photos: [], bio: '' } },
        mediaParentPath: `datingProfiles/${id}`,
    }),
    message: (id, now) => ({
        fieldsByPath: {
            [`messages/${id}`]: omit(buildMessage({ deletedAt: new Date(now) }), ['vanish']),
            [`messageAttachments/${id}`]: null,
        },
        mediaParentPath: `messageAttachments/${id}`,
    }),
};

async function planMediaChanges(transaction, parentPath, decisionRef) {
    if (!parentPath) return [];
    const query = db.collection('media').where('parentPath', '==', parentPath);
    const { docs } = await transaction.get(query);
    return docs.flatMap((media) => planChange(media, { parentPath: decisionRef.path }));
}

export default async function planRemoval(transaction, { openCase, decisionRef, now }) {
    const { fieldsByPath, mediaParentPath } = REMOVALS[openCase.targetType](openCase.targetId, now);
    const refs = Object.keys(fieldsByPath).map((path) => db.doc(path));
    const snapshots = await transaction.getAll(...refs);
    return [
        ...snapshots.flatMap((snapshot) => planChange(snapshot, fieldsByPath[snapshot.ref.path])),
        ...(await planMediaChanges(transaction, mediaParentPath, decisionRef)),
    ];
}
