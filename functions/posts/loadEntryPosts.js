/** Returns the posts of entries `{ postId, post? }` in order, reading those that are not attached. */
import loadRecords from '../runtime/loadRecords.js';

export default async function loadEntryPosts(entries) {
    const unloadedIds = entries.filter((entry) => !entry.post).map((entry) => entry.postId);
    const loadedPosts = await loadRecords('posts', unloadedIds);
    return entries.map((entry) => entry.post ?? loadedPosts.get(entry.postId)).filter(Boolean);
}
