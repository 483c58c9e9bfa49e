/** Validates and queues a comment. */
import { commentTextSchema } from '../../functions/domain/commentSchemas.js';
import parseInput from '../../functions/domain/parseInput.js';
import enqueueWrite from '../outbox/enqueueWrite.js';

export default async function enqueueComment(postId, text) {
    await enqueueWrite({
        type: 'comment',
        payload: { postId, text: parseInput(commentTextSchema, text) },
    });
}
