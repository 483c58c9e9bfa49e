/** Deletes a discarded post that reached the server, so that it is not published later. */
import deleteRecord from '../firebase/deleteRecord.js';
import fetchRecord from '../firebase/fetchRecord.js';

export default async function withdrawPost({ id }) {
    const path = `posts/${id}`;
    const post = await fetchRecord(path);
    if (post && !post.publishedAt) await deleteRecord(path);
}
