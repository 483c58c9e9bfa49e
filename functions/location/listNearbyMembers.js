/** Returns a page of discoverable members within a radius, ordered by distance band, then name. */
import { sortBy } from 'es-toolkit/array';
import * as z from 'zod';
import { getBand, getBandIndex } from '../domain/distanceBands.js';
import { getCell, getCellDistanceKm } from '../domain/grid.js';
import listCellFilters from '../domain/listCellFilters.js';
import { NEARBY_RADII_KM, positionSchema } from '../domain/locationSchemas.js';
import loadMemberViews from '../follows/loadMemberViews.js';
import { db } from '../runtime/firebase.js';
import scanCells, { FIRST_CURSOR, scanCursorSchema } from './scanCells.js';

/** Of a call's 150 reads, the rest cover loading the viewer. */
const MAX_READS = 145;

const schema = z.object({
    position: positionSchema,
    radiusKm: z.literal(NEARBY_RADII_KM, `Choose a radius of ${NEARBY_RADII_KM.join(', ')} km.`),
    cursor: scanCursorSchema.nullish(),
});

async function listNearbyMembers({ position, radiusKm, cursor }, { viewer }) {
    const originCell = getCell(position);
    const getDistanceKm = (cell) => getCellDistanceKm(originCell, cell);
    const query = db.collection('positions').where('discoverable', '==', true);
    const { records: positions, nextCursor } = await scanCells(query, {
        cellFilters: listCellFilters(originCell, radiusKm),
        cursor: cursor ?? FIRST_CURSOR,
        maxReads: MAX_READS,
        isIncluded: ({ id, cell }) =>
            id !== viewer.id && !viewer.blockedIds.has(id) && getDistanceKm(cell) < radiusKm,
    });
    const bands = new Map(positions.map(({ id, cell }) => [id, getBand(getDistanceKm(cell))]));
    const members = await loadMemberViews([...bands.keys()], viewer);

    const items = members.map((member) => ({ ...member, band: bands.get(member.id) }));
    return { items: sortBy(items, [getBandIndex, ({ name }) => name.toLowerCase()]), nextCursor };
}

export default { schema, handler: listNearbyMembers };
