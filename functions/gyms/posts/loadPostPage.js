/** Reads a page of the published posts, stories excluded, that match `filter`. */
import { db } from '../../runtime/firebase.js';
import loadPage from '../../runtime/loadPage.js';

const PAGE_SIZE = 18;

export default function loadPostPage(filter, cursor) {
    const query = db
        .collection('posts')
        .where(filter)
        .where('state', '==', 'published')
        .where('isStory', '==', false);
    return loadPage(query, { orderBy: 'publishedAt', cursor, pageSize: PAGE_SIZE });
}
