/** Resolves post references. A post that is gone or hidden from the caller is left out. */
import * as z from 'zod';
import { idSchema } from '../domain/commonSchemas.js';
import loadPostViews from './loadPostViews.js';

const schema = z.object({ postIds: z.array(idSchema).max(30) });

async function getPosts({ postIds }, context) {
    return { items: await loadPostViews(postIds, context), nextCursor: null };
}

export default { schema, handler: getPosts };
