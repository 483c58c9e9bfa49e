/** Removes an attached file. Its record is deleted last, so that a retry still finds the file. */
import { db } from '../runtime/firebase.js';

export default async function removeMedia(id, { services }) {
    await services.mediaStore.remove(id);
    await db.doc(`media/${id}`).delete();
}
