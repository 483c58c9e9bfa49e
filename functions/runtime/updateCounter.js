/**
 * Sets a counter field to the size of a query. Recounting is idempotent and order-independent.
 * It takes no lock: in a burst one recount wins, and the changes that it covers write nothing.
 */
import { isConflict } from './writeConflicts.js';

/** @param changedAt The commit Timestamp of the change to count, if it is known. */
export default async function updateCounter({ ref, field, query, changedAt }) {
    let snapshot = await ref.get();
    const requiredTime = changedAt ?? snapshot.readTime;
    const isCounted = () => snapshot.get(`countedAt.${field}`) >= requiredTime;

    while (snapshot.exists && !isCounted()) {
        const result = await query.count().get();
        try {
            await ref.update(
                { [field]: result.data().count, [`countedAt.${field}`]: result.readTime },
                { lastUpdateTime: snapshot.updateTime },
            );
            return;
        } catch (error) {
            if (!isConflict(error)) throw error;
            snapshot = await ref.get();
        }
    }
}
