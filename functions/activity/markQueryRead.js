/** Marks every unread activity that matches a query as read. */
import { ignoreMissingDocument } from '../runtime/writeConflicts.js';

const BATCH_SIZE = 200;

export default async function markQueryRead(query) {
    const unread = query.where('isUnread', '==', true).select().limit(BATCH_SIZE);
    let markedCount;
    do {
        const { docs } = await unread.get();
        await Promise.all(
            docs.map(({ ref }) => ref.update({ isUnread: false }).catch(ignoreMissingDocument)),
        );
        markedCount = docs.length;
    } while (markedCount === BATCH_SIZE);
}
