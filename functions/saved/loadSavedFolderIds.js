/** Returns a Map from post id to the viewer's folder. A query reads only the saves that exist. */
import { chunk } from 'es-toolkit/array';
import { FieldPath } from 'firebase-admin/firestore';
import { joinIds } from '../domain/records.js';
import { db } from '../runtime/firebase.js';

const MAX_IN_FILTER_VALUES = 30;

export default async function loadSavedFolderIds(posts, viewer) {
    const saveIds = posts
        .filter((post) => post.type !== 'story')
        .map((post) => joinIds(post.id, viewer.id));
    const results = await Promise.all(
        chunk(saveIds, MAX_IN_FILTER_VALUES).map((ids) =>
            db.collection('savedItems').where(FieldPath.documentId(), 'in', ids).get(),
        ),
    );
    const saves = results.flatMap(({ docs }) => docs);
    return new Map(saves.map((save) => [save.get('postId'), save.get('folderId')]));
}
