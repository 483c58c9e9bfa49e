/** Returns a page of the caller's Activity, without rows whose actor or post is hidden from them. */
import { compact, keyBy } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import * as z from 'zod';
import { describeActivity } from '../domain/activityKinds.js';
import { cursorSchema } from '../domain/commonSchemas.js';
import { isPostAvailable } from '../domain/visibility.js';
import loadMemberViews from '../follows/loadMemberViews.js';
import loadVisibleAuthors from '../profiles/loadVisibleAuthors.js';
import { db } from '../runtime/firebase.js';
import loadPage from '../runtime/loadPage.js';
import loadRecords from '../runtime/loadRecords.js';

const PAGE_SIZE = 20;

const schema = z.object({ cursor: cursorSchema });

/** Returns what a thumbnail needs of each post that the viewer may see. */
async function loadPostPreviews(postIds, { viewer, now }) {
    const posts = [...(await loadRecords('posts', postIds)).values()];
    const authorIds = posts.map((post) => post.authorId);
    const authors = await loadVisibleAuthors(authorIds, viewer);
    return posts
        .filter((post) => isPostAvailable(post, now) && authors.has(post.authorId))
        .map((post) => pick(post, ['id', 'media']));
}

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
        loadPostPreviews(postIds, context),
    ]);
    const actorsById = keyBy(actors, (actor) => actor.id);
    const postsById = keyBy(posts, (post) => post.id);

    const items = page.records
        .filter(({ actorId, postId }) => actorsById[actorId] && (!postId || postsById[postId]))
        .map((activity) => ({
            ...pick(activity, ['id', 'kind', 'path', 'isUnread', 'createdAt']),
            description: describeActivity(activity),
            actor: actorsById[activity.actorId],
            post: postsById[activity.postId] ?? null,
        }));
    return { items, nextCursor: page.nextCursor };
}

export default { schema, handler: listActivity };
