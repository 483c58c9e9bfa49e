/**
 * Tells a signed-out phone whether an account whose data it stores was deleted. It takes the User
 * document's secret `lookupToken`, because a lookup by id would distinguish a block from a deletion.
 */
import * as z from 'zod';
import { db } from '../runtime/firebase.js';

const schema = z.object({ lookupToken: z.uuid() });

async function lookUpAccount({ lookupToken }) {
    const { docs } = await db.collection('users').where('lookupToken', '==', lookupToken).get();
    return { isDeleted: docs.length === 0 || docs[0].get('status') === 'deleted' };
}

export default { schema, access: 'public', handler: lookUpAccount };
