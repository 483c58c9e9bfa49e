/** Sweep: deletes expired stories. The posts trigger then removes their media and references. */
import { db } from '../runtime/firebase.js';

const BATCH_SIZE = 500;

export default async function purgeExpiredStories({ now }) {
    const expired = db.collection('posts').where('expiresAt', '<=', new Date(now));
    const { docs } = await expired.select().limit(BATCH_SIZE).get();
    await Promise.all(docs.map((story) => story.ref.delete()));
}
