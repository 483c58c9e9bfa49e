/** Returns a batch of cards. A batch can be empty while `nextCursor` is not null. */
import { sortBy } from 'es-toolkit/array';
import * as z from 'zod';
import { DISTANCE_BANDS, getBand } from '../../domain/distanceBands.js';
import { getCell, getCellDistanceKm } from '../../domain/grid.js';
import listCellFilters from '../../domain/listCellFilters.js';
import { positionSchema } from '../../domain/locationSchemas.js';
import { HOUR_MS } from '../../domain/time.js';
import syncPosition from '../../location/syncPosition.js';
import enforceRateLimit from '../../runtime/enforceRateLimit.js';
import { requireEnabledDater, toCardView } from '../cards/daters.js';
import { encryptToken } from '../../runtime/tokens.js';
import updateDatingProfile from '../updateDatingProfile.js';
import { advanceCursor, getStartCursor, saveCheckpoint } from './cursors.js';
import scanCards from './scanCards.js';

const MAX_CURSOR_LENGTH = 10_000;
const MOVE_RATE_LIMIT = { limit: 60, windowMs: HOUR_MS };

const schema = z.object({
    position: positionSchema,
    cursor: z.string().max(MAX_CURSOR_LENGTH).nullish(),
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
    return DISTANCE_BANDS.flatMap(({ id }) => cards.filter((card) => card.band === id));
}

async function listCards({ position, cursor: cursorToken }, context) {
    const { now } = context;
    const viewerDater = await locateViewer(getCell(position), context);
    const cellFilters = listCellFilters(viewerDater.cell, viewerDater.maxKm);
    const search = { viewerDater, cellFilters };

    const cursor = getStartCursor(cursorToken, search, now);
    const { daters, remainingRanges } = await scanCards(cursor.ranges, search, context);
    const nextCursor = advanceCursor(cursor, remainingRanges, cellFilters);
    if (daters.length === 0 || !nextCursor) await saveCheckpoint(viewerDater, nextCursor, now);

    return {
        items: buildCardViews(daters, viewerDater, now),
        nextCursor: nextCursor && encryptToken(nextCursor, viewerDater.tokenKey),
    };
}

export default { schema, handler: listCards };
