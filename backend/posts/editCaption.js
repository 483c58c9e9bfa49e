/** Validates and saves a new caption for the member's own post. */
import parseInput from '../../functions/domain/parseInput.js';
import { captionSchema } from '../../functions/domain/postSchemas.js';
import updateCachedItem from '../cache/updateCachedItem.js';
import callAction from '../firebase/callAction.js';

export default async function editCaption(postId, text) {
    const caption = parseInput(captionSchema, text);
    await callAction('posts', 'editCaption', { postId, caption });
    updateCachedItem(postId, (post) => ({ ...post, caption }));
}
