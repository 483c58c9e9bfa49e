/** Sweep: deletes expired stories. The posts trigger then removes their media and references. */
import { db } from '../runtime/firebase.js';
import sweepQuery from '../runtime/sweepQuery.js';

export default function purgeExpiredStories({ now }) {
    const expired = db.collection('posts').where('expiresAt', '<=', new Date(now));
    return sweepQuery(expired.select('expiresAt'), (story) => story.ref.delete());
}
