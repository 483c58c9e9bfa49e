/** Returns a page of the members who saw the caller's story, most recent first. */
import * as z from 'zod';
import { cursorSchema, idSchema } from '../domain/commonSchemas.js';
import toMemberSummary from '../domain/toMemberSummary.js';
import UserError from '../domain/UserError.js';
import { isPostAvailable } from '../domain/visibility.js';
import loadVisibleProfiles from '../profiles/loadVisibleProfiles.js';
import { db } from '../runtime/firebase.js';
import loadPage from '../runtime/loadPage.js';
import loadRecord from '../runtime/loadRecord.js';

const PAGE_SIZE = 30;

const schema = z.object({ storyId: idSchema, cursor: cursorSchema });

async function listStoryViewers({ storyId, cursor }, { viewer, now }) {
    const query = db.collection('storyViews').where('postId', '==', storyId);
    const [story, page] = await Promise.all([
        loadRecord('posts', storyId),
        loadPage(query, { orderBy: 'createdAt', cursor, pageSize: PAGE_SIZE }),
    ]);
    if (!isPostAvailable(story, now) || story.authorId !== viewer.id) {
        throw new UserError('This story is unavailable.', { code: 'not-found' });
    }

    const userIds = page.records.map((view) => view.userId).filter((id) => id !== viewer.id);
    const profiles = await loadVisibleProfiles(userIds, viewer);
    const items = page.records
        .filter((view) => profiles.has(view.userId))
        .map((view) => ({
            ...toMemberSummary(profiles.get(view.userId)),
            viewedAt: view.createdAt,
        }));
    return { items, nextCursor: page.nextCursor };
}

export default { schema, handler: listStoryViewers };
