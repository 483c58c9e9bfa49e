/** Returns a batch of cards. A batch can be empty while `nextCursor` is not null. */
import { sortBy } from 'es-toolkit/array';
import * as z from 'zod';
import { getBand, getBandIndex } from '../../domain/distanceBands.js';
import { getCell, getCellDistanceKm } from '../../domain/grid.js';
import { positionSchema } from '../../domain/locationSchemas.js';
import { HOUR_MS } from '../../domain/time.js';
import syncPosition from '../../location/syncPosition.js';
import enforceRateLimit from '../../runtime/enforceRateLimit.js';
import { requireEnabledDater, toCardView } from '../cards/daters.js';
import updateDatingProfile from '../updateDatingProfile.js';
import { advanceCursor, deckCursorSchema, getStartCursor, saveCheckpoint } from './cursors.js';
import scanCards from './scanCards.js';

const MOVE_RATE_LIMIT = { limit: 60, windowMs: HOUR_MS };

const schema = z.object({
    position: positionSchema,
    cursor: deckCursorSchema.nullish(),
});

/** Returns the caller as a dater, after moving their own card to `cell`. */
async function locateViewer(cell, { viewer, now }) {
    const viewerDater = await requireEnabledDater(viewer.id);
    if (viewerDater.cell === cell) return viewerDater;

    await enforceRateLimit(`moveCard:${viewer.id}`, MOVE_RATE_LIMIT, now);
    await syncPosition(viewer.id, cell);
    return { ...viewerDater, ...(await updateDatingProfile(viewer.id)), cell };
}

/** Orders by band and then by the random `sortKey`, so the order reveals no finer distance. */
function buildCardViews(daters, viewerDater, now) {
    const cards = sortBy(daters, ['sortKey']).map((dater) => ({
        ...toCardView(dater, viewerDater, now),
        band: getBand(getCellDistanceKm(viewerDater.cell, dater.cell)),
    }));
    return sortBy(cards, [getBandIndex]);
}

async function listCards({ position, cursor: requestCursor }, context) {
    const { now } = context;
    const viewerDater = await locateViewer(getCell(position), context);

    const cursor = getStartCursor(requestCursor, viewerDater, now);
    const { daters, nextCursor: nextScanCursor } = await scanCards(cursor, viewerDater, context);
    const nextCursor = advanceCursor(cursor, nextScanCursor);
    if (daters.length === 0 || !nextCursor) await saveCheckpoint(viewerDater, nextCursor, now);

    return { items: buildCardViews(daters, viewerDater, now), nextCursor };
}

export default { schema, handler: listCards };
