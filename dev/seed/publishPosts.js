/** Publishes posts through the server's trigger, each given as { author, createdAt, ...fields }. */
import { randomUUID } from 'node:crypto';
import { toRecord } from '../../functions/domain/records.js';
import { getUtcOffsetMin } from '../../functions/domain/time.js';
import { adminDb } from '../stack/admin.js';
import buildPendingPost from './buildPendingPost.js';
import createDocuments from './createDocuments.js';
import runTriggers from './runTriggers.js';

/** Resolves with the published records, in the order of `drafts`. */
export default async function publishPosts(drafts) {
    const documents = drafts.map(({ author, createdAt, ...fields }) => ({
        path: `posts/${randomUUID()}`,
        createdAt,
        ...buildPendingPost(author, {
            tappedAt: createdAt,
            utcOffsetMin: getUtcOffsetMin(createdAt),
            ...fields,
        }),
    }));
    await createDocuments(documents);
    await runTriggers();

    const snapshots = await adminDb.getAll(...documents.map(({ path }) => adminDb.doc(path)));
    const posts = snapshots.map(toRecord);
    const unpublished = posts.find((post) => post.state !== 'published');
    if (unpublished) {
        const { type, state, rejectionReason } = unpublished;
        throw new Error(`A seeded ${type} post is ${state}: ${rejectionReason}`);
    }
    return posts;
}
