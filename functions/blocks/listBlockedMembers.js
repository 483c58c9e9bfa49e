/** Returns a page of the members whom the caller blocked. No row or cursor holds a member's id. */
import { Timestamp } from 'firebase-admin/firestore';
import * as z from 'zod';
import { cursorSchema } from '../domain/commonSchemas.js';
import { decodeCursor, getNextCursor } from '../domain/cursors.js';
import { toRecord } from '../domain/records.js';
import { db } from '../runtime/firebase.js';
import loadRecords from '../runtime/loadRecords.js';

const PAGE_SIZE = 20;

const schema = z.object({ cursor: cursorSchema });

/** Unlike loadPage, this breaks ties by `rowId`, because a document id contains the blocked id. */
async function loadBlockPage(blockerId, cursor) {
    const query = db
        .collection('blocks')
        .where('blockerId', '==', blockerId)
        .orderBy('createdAt', 'desc')
        .orderBy('rowId', 'desc');
    const resumed = cursor ? query.startAfter(...decodeCursor(cursor, Timestamp)) : query;
    const { docs } = await resumed.limit(PAGE_SIZE).get();
    const blocks = docs.map(toRecord);
    const nextCursor = getNextCursor(docs, 'createdAt', PAGE_SIZE);
    return { blocks, nextCursor: nextCursor && { ...nextCursor, id: blocks.at(-1).rowId } };
}

function buildRow({ rowId, displayName }, profile) {
    if (displayName) return { id: rowId, name: displayName, handle: null, photo: null };
    if (profile?.status !== 'active') return null;
    return { id: rowId, name: profile.name, handle: profile.handle, photo: profile.photo };
}

async function listBlockedMembers({ cursor }, { viewer }) {
    const { blocks, nextCursor } = await loadBlockPage(viewer.id, cursor);
    const blockedIds = blocks.map((block) => block.blockedId);
    const profiles = await loadRecords('profiles', blockedIds);
    const rows = blocks.map((block) => buildRow(block, profiles.get(block.blockedId)));
    return { items: rows.filter(Boolean), nextCursor };
}

export default { schema, handler: listBlockedMembers };
