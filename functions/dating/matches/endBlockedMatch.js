/** Trigger: a new block ends the pair's match. */
import endMatch from './endMatch.js';

export default async function endBlockedMatch({ after: block }, context) {
    if (block) await endMatch([block.blockerId, block.blockedId], context);
}
