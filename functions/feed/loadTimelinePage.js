/** Reads a page of the viewer's timeline, merged with the posts of their pull-mode authors. */
import { chunk, orderBy, uniqBy } from 'es-toolkit/array';
import { Timestamp } from 'firebase-admin/firestore';
import { encodeCursor } from '../domain/cursors.js';
import { joinIds, MAX_IN_FILTER_VALUES } from '../domain/records.js';
import { db } from '../runtime/firebase.js';
import loadPage from '../runtime/loadPage.js';

async function loadPushedEntries(viewer, { isStory, cursor, pageSize }) {
    const query = db
        .collection('timelineEntries')
        .where('userId', '==', viewer.id)
        .where('isStory', '==', isStory);
    const entryCursor = cursor && { ...cursor, id: joinIds(viewer.id, cursor.id) };
    const page = await loadPage(query, { orderBy: 'publishedAt', cursor: entryCursor, pageSize });
    return page.records;
}

async function loadPulledEntries(authorIds, { isStory, cursor, pageSize }) {
    const query = db
        .collection('posts')
        .where('authorId', 'in', authorIds)
        .where('state', '==', 'published')
        .where('isStory', '==', isStory);
    const page = await loadPage(query, { orderBy: 'publishedAt', cursor, pageSize });
    return page.records.map((post) => ({
        postId: post.id,
        authorId: post.authorId,
        publishedAt: post.publishedAt,
        post,
    }));
}

/**
 * @param options `{ isStory, cursor, pageSize }`
 * @returns `{ entries, nextCursor }`. The entries are not yet filtered by visibility.
 */
export default async function loadTimelinePage(viewer, options) {
    const sources = await Promise.all([
        loadPushedEntries(viewer, options),
        ...chunk(viewer.pullAuthorIds, MAX_IN_FILTER_VALUES).map((authorIds) =>
            loadPulledEntries(authorIds, options),
        ),
    ]);
    const merged = uniqBy(sources.flat(), (entry) => entry.postId);
    const entries = orderBy(merged, ['publishedAt', 'postId'], ['desc', 'desc']).slice(
        0,
        options.pageSize,
    );

    if (entries.length < options.pageSize) return { entries, nextCursor: null };
    const { publishedAt, postId } = entries.at(-1);
    return { entries, nextCursor: encodeCursor(Timestamp.fromMillis(publishedAt), postId) };
}
