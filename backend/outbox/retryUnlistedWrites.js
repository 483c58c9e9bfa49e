/** Retries the failed entries that no screen lists, because the member cannot retry them. */
import operations from './operations.js';
import outboxStore from './outboxStore.js';
import retryWrite from './retryWrite.js';

/** A failed post has a card of its own on Home. */
const isListed = (type) => type === 'post' || Boolean(operations[type].failureTitle);

export default function retryUnlistedWrites() {
    const { entries } = outboxStore.getState();
    entries.filter(({ state, type }) => state === 'failed' && !isListed(type)).forEach(retryWrite);
}
