/** Returns a page of the caller's Activity, without rows whose actor or post is hidden from them. */
import { compact, keyBy } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import * as z from 'zod';
import { describeActivity } from '../domain/activityKinds.js';
import { cursorSchema } from '../domain/commonSchemas.js';
import loadMemberViews from '../follows/loadMemberViews.js';
import loadVisiblePosts from '../posts/loadVisiblePosts.js';
import { db } from '../runtime/firebase.js';
import loadPage from '../runtime/loadPage.js';

const PAGE_SIZE = 20;

const schema = z.object({ cursor: cursorSchema });

async function listActivity({ cursor }, context) {
    const query = db
        .collection('activities')
        .where('userId', '==', context.viewer.id)
        .where('isListed', '==', true);
    const page = await loadPage(query, { orderBy: 'createdAt', cursor, pageSize: PAGE_SIZE });
    const actorIds = page.records.map((activity) => activity.actorId);
    const postIds = compact(page.records.map((activity) => activity.postId));
    const [actors, posts] = await Promise.all([
        loadMemberViews(actorIds, context.viewer),
        loadVisiblePosts(postIds, context),
    ]);
    const actorsById = keyBy(actors, (actor) => actor.id);

    const items = page.records
        .filter(({ actorId, postId }) => actorsById[actorId] && (!postId || posts.has(postId)))
        .map((activity) => ({
            ...pick(activity, ['id', 'kind', 'path', 'isUnread', 'createdAt']),
            description: describeActivity(activity),
            actor: actorsById[activity.actorId],
            post: activity.postId && pick(posts.get(activity.postId), ['id', 'media']),
        }));
    return { items, nextCursor: page.nextCursor };
}

export default { schema, handler: listActivity };
