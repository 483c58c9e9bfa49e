/** Returns the pair ids of the blocks between each of `addedIds` and any of `participantIds`. */
import { intersection, uniq } from 'es-toolkit';
import { getPairId } from '../../domain/chat.js';
import loadRecords from '../../runtime/loadRecords.js';

export default async function loadBlockedPairIds(addedIds, participantIds) {
    const relations = await loadRecords('relations', addedIds);
    const pairIds = [...relations.values()].flatMap(({ id, blockedIds = [] }) =>
        intersection(blockedIds, participantIds).map((blockedId) => getPairId(id, blockedId)),
    );
    return uniq(pairIds);
}
