/** Outbox operations on posts. */
import { MINUTE_MS } from '../../functions/domain/time.js';
import sendPost from './sendPost.js';
import withdrawPost from './withdrawPost.js';

export default {
    post: {
        send: sendPost,
        timeoutMs: 5 * MINUTE_MS,
        refusalMessage: "Your account can't publish right now.",
        discardType: 'withdrawPost',
    },
    withdrawPost: { send: withdrawPost, failureTitle: "Your post wasn't discarded." },
};
