/** Returns a page of the caller's friends and matches. A match who is no friend has `conversationId`. */
import { uniqBy } from 'es-toolkit';
import { cursorSchema } from '../../domain/commonSchemas.js';
import listConnections from '../../follows/listConnections.js';
import loadFriendIds from '../../follows/loadFriendIds.js';
import searchProfiles from '../../search/searchProfiles.js';
import { loadMatchedMembers } from './contacts.js';

const schema = searchProfiles.schema.pick({ text: true }).extend({ cursor: cursorSchema });

async function loadCandidatePage({ text, cursor }, context) {
    // Few matches are contacts, so paging on would scan every account that matches.
    if (text) return { ...(await searchProfiles.handler({ text }, context)), nextCursor: null };
    const input = { userId: context.viewer.id, kind: 'following', cursor };
    return listConnections.handler(input, context);
}

async function listContacts({ text, cursor }, context) {
    const [page, matchedMembers] = await Promise.all([
        loadCandidatePage({ text, cursor }, context),
        cursor ? [] : loadMatchedMembers(context.viewer),
    ]);
    const candidateIds = page.items.map(({ id }) => id);
    const friendIds = await loadFriendIds(context.viewer.id, candidateIds);
    const contacts = [
        ...page.items.filter(({ id }) => friendIds.has(id)),
        ...matchedMembers.filter(({ id }) => !text || candidateIds.includes(id)),
    ];
    return { items: uniqBy(contacts, ({ id }) => id), nextCursor: page.nextCursor };
}

export default { schema, handler: listContacts };
