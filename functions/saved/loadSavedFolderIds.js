/** Returns a Map from post id to the viewer's folder. A query reads only the saves that exist. */
import { chunk } from 'es-toolkit/array';
import { db } from '../runtime/firebase.js';

const MAX_IN_FILTER_VALUES = 30;

export default async function loadSavedFolderIds(posts, viewer) {
    const postIds = posts.filter((post) => post.type !== 'story').map((post) => post.id);
    const viewerSaves = db.collection('savedItems').where('userId', '==', viewer.id);
    const results = await Promise.all(
        chunk(postIds, MAX_IN_FILTER_VALUES).map((ids) =>
            viewerSaves.where('postId', 'in', ids).get(),
        ),
    );
    const saves = results.flatMap(({ docs }) => docs);
    return new Map(saves.map((save) => [save.get('postId'), save.get('folderId')]));
}
