/**
 * Tells a signed-out phone whether an account whose data it stores was deleted. It takes the User
 * document's secret `lookupToken`, because a lookup by id would distinguish a block from a deletion.
 */
import * as z from 'zod';
import { db } from '../runtime/firebase.js';

const schema = z.object({ lookupToken: z.uuid() });

async function lookUpAccount({ lookupToken }) {
    // A missing account is no proof: after a database restore, it would erase health entries.
    const snapshot = await db.doc(`deletedAccounts/${lookupToken}`).get();
    return { isDeleted: snapshot.exists };
}

export default { schema, access: 'public', handler: lookUpAccount };
