/**
 * A deck cursor adds `revision` and `isResumed` to a cursor of scanCells. A change to the viewer's
 * filters or position changes their card's `revision`, which invalidates their cursors.
 *
 * A checkpoint is a cursor stored after an empty batch, so that the next visit does not read the
 * same swiped cards again. A scan that resumes from one restarts at the end, so it skips no card.
 */
import * as z from 'zod';
import { idSchema } from '../../domain/commonSchemas.js';
import { DAY_MS } from '../../domain/time.js';
import { FIRST_CURSOR, scanCursorSchema } from '../../location/scanCells.js';
import { db } from '../../runtime/firebase.js';

const CHECKPOINT_LIFETIME_MS = 3 * DAY_MS;

export const deckCursorSchema = scanCursorSchema.extend({
    revision: idSchema,
    isResumed: z.boolean(),
});

function createFirstCursor(revision) {
    return { ...FIRST_CURSOR, revision, isResumed: false };
}

/** @param requestCursor The previous batch's `nextCursor`, or null for the first batch. */
export function getStartCursor(requestCursor, { checkpoint, revision }, now) {
    const cursor = requestCursor ?? (checkpoint?.expiresAt > now ? checkpoint.cursor : null);
    return cursor?.revision === revision ? cursor : createFirstCursor(revision);
}

/** Returns null when every card has been read. */
export function advanceCursor(cursor, nextScanCursor) {
    if (nextScanCursor) return { ...cursor, ...nextScanCursor };
    return cursor.isResumed ? createFirstCursor(cursor.revision) : null;
}

/** A null `cursor` clears the checkpoint. */
export async function saveCheckpoint(viewerDater, cursor, now) {
    if (!cursor && !viewerDater.checkpoint) return;
    const checkpoint = cursor && {
        cursor: { ...cursor, isResumed: true },
        expiresAt: now + CHECKPOINT_LIFETIME_MS,
    };
    await db.doc(`datingCards/${viewerDater.id}`).update({ checkpoint });
}
