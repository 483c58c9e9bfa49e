/** Adds an author to, or removes one from, those whose posts a member's feed merges on read. */
import { FieldValue } from 'firebase-admin/firestore';
import { FORMAT_VERSION } from '../domain/records.js';
import { db } from '../runtime/firebase.js';

export default function setPullAuthor(batch, { userId, authorId, isPulled }) {
    const pullAuthorIds = isPulled
        ? FieldValue.arrayUnion(authorId)
        : FieldValue.arrayRemove(authorId);
    batch.set(db.doc(`relations/${userId}`), { v: FORMAT_VERSION, pullAuthorIds }, { merge: true });
}
