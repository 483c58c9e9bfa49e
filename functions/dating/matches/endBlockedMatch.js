/** Trigger: a block ends the pair's match. A late event keeps a match made after the unblock. */
import loadCurrentBlock from '../../blocks/loadCurrentBlock.js';
import { toRecord } from '../../domain/records.js';
import endMatch from './endMatch.js';
import getMatchRef from './getMatchRef.js';

export default async function endBlockedMatch(change, context) {
    const { after: block } = change;
    if (!block) return;

    const userIds = [block.blockerId, block.blockedId];
    const match = toRecord(await getMatchRef(userIds).get());
    if (!match) return;

    const isMatchedAfterUnblock =
        match.createdAt > block.createdAt && !(await loadCurrentBlock(change));
    if (!isMatchedAfterUnblock) await endMatch(userIds, context);
}
