/** Returns one member's live stories, newest first, or none if the caller may not see them. */
import * as z from 'zod';
import { idSchema } from '../domain/commonSchemas.js';
import { STORY_LIFETIME_MS } from '../domain/stories.js';
import { db } from '../runtime/firebase.js';
import loadPage from '../runtime/loadPage.js';
import buildStoryItems from './buildStoryItems.js';

const MAX_STORY_COUNT = 100;

const schema = z.object({ authorId: idSchema });

async function listAuthorStories({ authorId }, context) {
    const query = db
        .collection('posts')
        .where('authorId', '==', authorId)
        .where('isStory', '==', true)
        .where('state', '==', 'published')
        .where('publishedAt', '>', new Date(context.now - STORY_LIFETIME_MS));
    const page = await loadPage(query, { orderBy: 'publishedAt', pageSize: MAX_STORY_COUNT });
    return { items: await buildStoryItems(page.records, context), nextCursor: null };
}

export default { schema, handler: listAuthorStories };
