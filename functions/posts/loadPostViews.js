/** Reads posts by id and returns the views of those that the viewer may see, in order. */
import loadRecords from '../runtime/loadRecords.js';
import buildPostViews from './buildPostViews.js';

export default async function loadPostViews(postIds, context) {
    const posts = await loadRecords('posts', postIds);
    return buildPostViews([...posts.values()], context);
}
