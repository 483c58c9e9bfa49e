/** Adds a post to one member's timeline, through a batch or a transaction. */
import { FORMAT_VERSION, joinIds } from '../domain/records.js';
import { db } from '../runtime/firebase.js';

export default function addTimelineEntry(writer, userId, { id, authorId, isStory, publishedAt }) {
    writer.set(db.collection('timelineEntries').doc(joinIds(userId, id)), {
        v: FORMAT_VERSION,
        userId,
        postId: id,
        authorId,
        isStory,
        publishedAt: new Date(publishedAt),
    });
}
