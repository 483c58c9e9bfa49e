/**
 * Every write that the outbox can send, by type. An operation is:
 *
 * send({ id, userId, payload, mediaIds, saveChanges, signal })  Must be idempotent. A write that
 *   could undo a later change passes this entry on to commitWrites, for its receipt.
 * refusalMessage  Shown when the rules deny the write.
 * failureTitle    If set, Home lists the failed entry under this title, with Retry and Discard.
 * discardType  The operation to queue, with the same id, when the member discards the entry.
 * timeoutMs
 */
import chatOperations from '../chat/operations.js';
import commentOperations from '../comments/operations.js';
import followOperations from '../follows/operations.js';
import likeOperations from '../likes/operations.js';
import mediaOperations from '../media/operations.js';
import postOperations from '../posts/operations.js';
import savedOperations from '../saved/operations.js';
import storyOperations from '../stories/operations.js';

export default {
    ...chatOperations,
    ...commentOperations,
    ...followOperations,
    ...likeOperations,
    ...mediaOperations,
    ...postOperations,
    ...savedOperations,
    ...storyOperations,
};
