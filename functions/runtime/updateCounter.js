/**
 * Sets a counter field to the size of a query. Recounting is idempotent and order-independent.
 * It takes no lock: in a burst one recount wins, and the changes that it covers write nothing.
 */
import { isConflict } from './writeConflicts.js';

/** `readTime` is that of the first count, so a change between the two is counted again. */
async function countUnbanned(query, banFlag) {
    const all = await query.count().get();
    const banned = await query.where(banFlag, '==', true).count().get();
    return { count: all.data().count - banned.data().count, readTime: all.readTime };
}

/**
 * @param banFlag The field that is true on a banned member's documents, which are not counted.
 * @param changedAt The commit Timestamp of the change to count, if it is known.
 */
export default async function updateCounter({ ref, field, query, banFlag, changedAt }) {
    let snapshot = await ref.get();
    const requiredTime = changedAt ?? snapshot.readTime;
    const isCounted = () => snapshot.get(`countedAt.${field}`) >= requiredTime;

    while (snapshot.exists && !isCounted()) {
        const { count, readTime } = await countUnbanned(query, banFlag);
        try {
            await ref.update(
                { [field]: count, [`countedAt.${field}`]: readTime },
                { lastUpdateTime: snapshot.updateTime },
            );
            return;
        } catch (error) {
            if (!isConflict(error)) throw error;
            snapshot = await ref.get();
        }
    }
}
