/** Ends a pair's match, if any, and removes its chat for both. Safe to rerun after a failure. */
import removeConversation from '../../chat/removeConversation.js';
import { toRecord } from '../../domain/records.js';
import getMatchRef from './getMatchRef.js';
import syncMatchActivity from './syncMatchActivity.js';

export default async function endMatch(userIds, context) {
    const ref = getMatchRef(userIds);
    const match = toRecord(await ref.get());
    if (!match) return;

    await removeConversation(match.conversationId, context);
    // The document is kept, so that repeating a like cannot create the match again.
    await ref.update({ state: 'unmatched' });
    await syncMatchActivity(match, context);
}
