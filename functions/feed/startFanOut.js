/** In the publishing transaction: fills the author's own timeline and records the fan-out job. */
import { FORMAT_VERSION } from '../domain/records.js';
import { db } from '../runtime/firebase.js';
import addTimelineEntry from './addTimelineEntry.js';

export default function startFanOut(transaction, post) {
    addTimelineEntry(transaction, post.authorId, post);
    transaction.set(db.doc(`fanOutJobs/${post.id}`), {
        v: FORMAT_VERSION,
        authorId: post.authorId,
        isStory: post.isStory,
        publishedAt: new Date(post.publishedAt),
    });
}
