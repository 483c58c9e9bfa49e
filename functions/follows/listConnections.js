/** Returns a page of a member's followers, or of the accounts they follow. */
import * as z from 'zod';
import { cursorSchema, idSchema } from '../domain/commonSchemas.js';
import UserError from '../domain/UserError.js';
import loadVisibleAuthors from '../profiles/loadVisibleAuthors.js';
import { db } from '../runtime/firebase.js';
import loadFollowPage from './loadFollowPage.js';

const FIELDS_BY_KIND = {
    followers: { ownerField: 'targetId', memberField: 'followerId' },
    following: { ownerField: 'followerId', memberField: 'targetId' },
};

const schema = z.object({
    userId: idSchema,
    kind: z.enum(Object.keys(FIELDS_BY_KIND)),
    cursor: cursorSchema,
});

async function listConnections({ userId, kind, cursor }, { viewer }) {
    const { ownerField, memberField } = FIELDS_BY_KIND[kind];
    const query = db
        .collection('follows')
        .where(ownerField, '==', userId)
        .where('status', '==', 'active');
    const [owners, page] = await Promise.all([
        loadVisibleAuthors([userId], viewer),
        loadFollowPage(query, { memberField, cursor }, viewer),
    ]);
    if (!owners.has(userId))
        throw new UserError('This list is unavailable.', { code: 'not-found' });
    return page;
}

export default { schema, handler: listConnections };
