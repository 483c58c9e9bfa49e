/** Returns the pair ids of the blocks between each of `addedIds` and any of `participantIds`. */
import { uniq } from 'es-toolkit';
import { loadBlockedIds } from '../../blocks/blockedIdShards.js';
import { getPairId } from '../../domain/chat.js';
import loadRecords from '../../runtime/loadRecords.js';

export default async function loadBlockedPairIds(addedIds, participantIds) {
    const pairIds = [];
    for (const [addedId, relations] of await loadRecords('relations', addedIds)) {
        const blockedIds = await loadBlockedIds(relations);
        const blockedParticipantIds = participantIds.filter((id) => blockedIds.has(id));
        pairIds.push(...blockedParticipantIds.map((id) => getPairId(addedId, id)));
    }
    return uniq(pairIds);
}
