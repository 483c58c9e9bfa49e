/** Returns a page of one category's public posts, highest score first. */
import * as z from 'zod';
import { CATEGORIES } from '../domain/categories.js';
import { cursorSchema } from '../domain/commonSchemas.js';
import loadEntryViews from '../posts/loadEntryViews.js';
import { db } from '../runtime/firebase.js';
import loadPage from '../runtime/loadPage.js';

/** Three sixes of the mosaic. */
const PAGE_SIZE = 18;

const schema = z.object({
    category: z.enum(CATEGORIES, 'That category does not exist.'),
    cursor: cursorSchema,
});

async function listExplorePosts({ category, cursor }, context) {
    const query = db.collection('exploreEntries').where('category', '==', category);
    const page = await loadPage(query, { orderBy: 'score', cursor, pageSize: PAGE_SIZE });
    const entries = page.records.map(({ id, authorId }) => ({ postId: id, authorId }));
    const posts = await loadEntryViews(entries, context);
    // Entries outlive an author's switch to private until its trigger has run.
    return { items: posts.filter((post) => !post.author.isPrivate), nextCursor: page.nextCursor };
}

export default { schema, handler: listExplorePosts };
