/** Marks the caller's Activity as read, up to the `createdAt` of the newest row they saw. */
import * as z from 'zod';
import { db } from '../runtime/firebase.js';
import markQueryRead from './markQueryRead.js';

const schema = z.object({ until: z.int().min(0) });

async function markActivityRead({ until }, { viewer, now }) {
    await markQueryRead(
        db
            .collection('activities')
            .where('userId', '==', viewer.id)
            .where('createdAt', '<=', new Date(Math.min(until, now)))
            .orderBy('createdAt', 'desc'),
    );
}

export default { schema, handler: markActivityRead };
