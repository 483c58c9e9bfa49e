/** Calls `addWrite(batch, followerId)` for each approved follower, committing in batches. */
import { chunk, differenceBy } from 'es-toolkit/array';
import { db } from '../runtime/firebase.js';
import readPages from '../runtime/readPages.js';
import runForEach from '../runtime/runForEach.js';
import syncTimelineAuthor from './syncTimelineAuthor.js';

const PAGE_SIZE = 5000;
const BATCH_SIZE = 500;

/** Returns the follows of a page that no longer match `query`. Usually it only counts them. */
async function listEndedFollows(follows, query) {
    const pageQuery = query.startAt(follows[0]).endAt(follows.at(-1));
    const { count } = (await pageQuery.count().get()).data();
    if (count === follows.length) return [];
    return differenceBy(follows, (await pageQuery.select().get()).docs, (follow) => follow.id);
}

export default async function writeForEachFollower(authorId, addWrite) {
    const query = db
        .collection('follows')
        .where('targetId', '==', authorId)
        .where('status', '==', 'active');

    for await (const follows of readPages(query.select('followerId'), PAGE_SIZE)) {
        for (const batchFollows of chunk(follows, BATCH_SIZE)) {
            const batch = db.batch();
            batchFollows.forEach((follow) => addWrite(batch, follow.get('followerId')));
            await batch.commit();
        }

        // The clean-up after an unfollow can finish between the page's read and its commit.
        await runForEach(await listEndedFollows(follows, query), (follow) =>
            syncTimelineAuthor(follow.get('followerId'), authorId),
        );
    }
}
