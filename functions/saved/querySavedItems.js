/** Returns the query of the saves in a folder of `{ id, userId }`. */
import { db } from '../runtime/firebase.js';

export default function querySavedItems({ id, userId }) {
    return db.collection('savedItems').where('folderId', '==', id).where('userId', '==', userId);
}
