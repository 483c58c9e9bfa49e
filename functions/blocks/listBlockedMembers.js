/** Returns a page of the members whom the caller blocked. No row holds a member's id. */
import * as z from 'zod';
import { cursorSchema } from '../domain/commonSchemas.js';
import { db } from '../runtime/firebase.js';
import loadPage from '../runtime/loadPage.js';
import loadRecords from '../runtime/loadRecords.js';

const PAGE_SIZE = 20;

const schema = z.object({ cursor: cursorSchema });

function buildRow({ rowId, displayName }, profile) {
    if (displayName) return { id: rowId, name: displayName, handle: null, photo: null };
    if (profile?.status !== 'active') return null;
    return { id: rowId, name: profile.name, handle: profile.handle, photo: profile.photo };
}

async function listBlockedMembers({ cursor }, { viewer }) {
    const query = db.collection('blocks').where('blockerId', '==', viewer.id);
    const page = await loadPage(query, { orderBy: 'createdAt', cursor, pageSize: PAGE_SIZE });
    const blockedIds = page.records.map((block) => block.blockedId);
    const profiles = await loadRecords('profiles', blockedIds);
    const rows = page.records.map((block) => buildRow(block, profiles.get(block.blockedId)));
    return { items: rows.filter(Boolean), nextCursor: page.nextCursor };
}

export default { schema, handler: listBlockedMembers };
