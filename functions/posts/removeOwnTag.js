/** Removes the caller from a post's tagged members. */
import * as z from 'zod';
import { idSchema } from '../domain/commonSchemas.js';
import removeTag from './removeTag.js';

const schema = z.object({ postId: idSchema });

function removeOwnTag({ postId }, { viewer }) {
    return removeTag(postId, viewer.id);
}

export default { schema, handler: removeOwnTag };
