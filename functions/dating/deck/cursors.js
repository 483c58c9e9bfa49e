/**
 * A deck cursor is `{ revision, ranges, isResumed }`. `ranges` lists the cell filters that still
 * have unread cards, as `{ filterIndex, afterKey? }`. A change to the viewer's filters or position
 * changes their card's `revision`, which invalidates their cursors.
 *
 * A checkpoint is a cursor stored after an empty batch, so that the next visit does not read the
 * same swiped cards again. A scan that resumes from one restarts at the end, so it skips no card.
 */
import { DAY_MS } from '../../domain/time.js';
import { db } from '../../runtime/firebase.js';
import { decryptToken } from '../../runtime/tokens.js';

const CHECKPOINT_LIFETIME_MS = 3 * DAY_MS;

function createFirstCursor(revision, cellFilters) {
    const ranges = cellFilters.map((cellFilter, filterIndex) => ({ filterIndex }));
    return { revision, ranges, isResumed: false };
}

/** @param cursorToken The previous batch's `nextCursor`, or null for the first batch. */
export function getStartCursor(cursorToken, { viewerDater, cellFilters }, now) {
    const { checkpoint, revision, tokenKey } = viewerDater;
    const storedCursor = checkpoint?.expiresAt > now ? checkpoint.cursor : null;
    const cursor = cursorToken ? decryptToken(cursorToken, tokenKey) : storedCursor;
    return cursor?.revision === revision ? cursor : createFirstCursor(revision, cellFilters);
}

/** Returns null when every card has been read. */
export function advanceCursor(cursor, remainingRanges, cellFilters) {
    if (remainingRanges.length > 0) return { ...cursor, ranges: remainingRanges };
    return cursor.isResumed ? createFirstCursor(cursor.revision, cellFilters) : null;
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
