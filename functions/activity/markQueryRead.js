/** Marks every unread activity that matches a query as read. */
import { GrpcStatus } from 'firebase-admin/firestore';

const BATCH_SIZE = 200;

function ignoreDeletedDocument(error) {
    if (error.code !== GrpcStatus.NOT_FOUND) throw error;
}

export default async function markQueryRead(query) {
    const unread = query.where('isUnread', '==', true).select().limit(BATCH_SIZE);
    let markedCount;
    do {
        const { docs } = await unread.get();
        await Promise.all(
            docs.map(({ ref }) => ref.update({ isUnread: false }).catch(ignoreDeletedDocument)),
        );
        markedCount = docs.length;
    } while (markedCount === BATCH_SIZE);
}
