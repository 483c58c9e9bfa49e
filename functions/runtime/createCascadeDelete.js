/** Creates a trigger handler that deletes the documents whose `field` holds a deleted one's id. */
import deleteByQuery from './deleteByQuery.js';
import { db } from './firebase.js';

export default function createCascadeDelete(collectionName, field) {
    return async function deleteDependents({ id, after }) {
        if (!after) await deleteByQuery(db.collection(collectionName).where(field, '==', id));
    };
}
