/**
 * A member's `blockedIds`: those they blocked and those who blocked them. Others can add to it
 * without limit, so it is split into shards that each fit a document. Shard 0 is the member's
 * relations document, whose `blockInsertCount` never falls and selects the next id's shard.
 */
import { range } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { FORMAT_VERSION, joinIds } from '../domain/records.js';
import { db } from '../runtime/firebase.js';
import loadRecords from '../runtime/loadRecords.js';

/** About 145 KB of a document's 1 MiB. */
export const SHARD_SIZE = 5000;

const getShardId = (userId, index) => (index === 0 ? userId : joinIds(userId, index));

function listShardIds(userId, insertCount = 0) {
    return range(Math.ceil(insertCount / SHARD_SIZE)).map((index) => getShardId(userId, index));
}

function writeShard(transaction, shardId, fields) {
    const ref = db.doc(`relations/${shardId}`);
    transaction.set(ref, { v: FORMAT_VERSION, ...fields }, { merge: true });
}

/** Returns a Set. It reads nothing while `relations`, a record or null, is the only shard. */
export async function loadBlockedIds(relations) {
    if (!relations) return new Set();
    const laterShardIds = listShardIds(relations.id, relations.blockInsertCount).slice(1);
    const laterShards = await loadRecords('relations', laterShardIds);
    return new Set([relations, ...laterShards.values()].flatMap((shard) => shard.blockedIds ?? []));
}

/** @param relations The snapshot of the member's relations, as `transaction` read it. */
export function addBlockedId(transaction, relations, otherId) {
    const userId = relations.id;
    const insertCount = relations.get('blockInsertCount') ?? 0;
    const shardId = getShardId(userId, Math.floor(insertCount / SHARD_SIZE));
    writeShard(transaction, shardId, { userId, blockedIds: FieldValue.arrayUnion(otherId) });
    writeShard(transaction, userId, { blockInsertCount: insertCount + 1 });
}

export function removeBlockedId(transaction, relations, otherId) {
    const userId = relations.id;
    for (const shardId of listShardIds(userId, relations.get('blockInsertCount'))) {
        writeShard(transaction, shardId, { userId, blockedIds: FieldValue.arrayRemove(otherId) });
    }
}
