/** Lifts one of the caller's blocks, named by the row id that listBlockedMembers returned. */
import * as z from 'zod';
import { idSchema } from '../domain/commonSchemas.js';
import { db } from '../runtime/firebase.js';
import deleteBlock from './deleteBlock.js';

const schema = z.object({ rowId: idSchema });

async function unblockMember({ rowId }, { viewer }) {
    const { docs } = await db
        .collection('blocks')
        .where('blockerId', '==', viewer.id)
        .where('rowId', '==', rowId)
        .get();
    if (docs.length > 0) await deleteBlock(docs[0].data());
}

export default { schema, handler: unblockMember };
