/** Returns a page of the caller's own and followed stories, newest first. */
import * as z from 'zod';
import { cursorSchema } from '../domain/commonSchemas.js';
import { STORY_LIFETIME_MS } from '../domain/stories.js';
import loadTimelinePage from '../feed/loadTimelinePage.js';
import loadEntryPosts from '../posts/loadEntryPosts.js';
import buildStoryItems from './buildStoryItems.js';

const PAGE_SIZE = 12;

const schema = z.object({ cursor: cursorSchema });

async function listTrayStories({ cursor }, context) {
    const options = { isStory: true, cursor, pageSize: PAGE_SIZE };
    const { entries, nextCursor } = await loadTimelinePage(context.viewer, options);
    const posts = await loadEntryPosts(entries);
    // Later pages are older, so they have expired too, whether or not the sweep has run.
    // Pages follow `publishedAt`, not `expiresAt`, which is early for a story that published slowly.
    const hasReachedExpired = posts.some(
        (story) => story.publishedAt + STORY_LIFETIME_MS <= context.now,
    );
    return {
        items: await buildStoryItems(posts, context),
        nextCursor: hasReachedExpired ? null : nextCursor,
    };
}

export default { schema, handler: listTrayStories };
