/** Returns a page of discoverable members within a radius, ordered by distance band, then name. */
import { sortBy } from 'es-toolkit/array';
import * as z from 'zod';
import { idSchema } from '../domain/commonSchemas.js';
import { DISTANCE_BANDS, getBand } from '../domain/distanceBands.js';
import { getCell, getCellDistanceKm } from '../domain/grid.js';
import { NEARBY_RADII_KM, positionSchema } from '../domain/locationSchemas.js';
import loadMemberViews from '../follows/loadMemberViews.js';
import scanPositions from './scanPositions.js';

const PAGE_SIZE = 20;

const schema = z.object({
    position: positionSchema,
    radiusKm: z.literal(NEARBY_RADII_KM, `Choose a radius of ${NEARBY_RADII_KM.join(', ')} km.`),
    cursor: z.object({ filterIndex: z.int().min(0), afterKey: idSchema.nullable() }).nullish(),
});

const getBandIndex = ({ band }) => DISTANCE_BANDS.findIndex(({ id }) => id === band);

async function listNearbyMembers({ position, radiusKm, cursor }, { viewer }) {
    const originCell = getCell(position);
    const getDistanceKm = (cell) => getCellDistanceKm(originCell, cell);
    const { positions, nextCursor } = await scanPositions({
        originCell,
        radiusKm,
        cursor,
        pageSize: PAGE_SIZE,
        isIncluded: ({ id, cell }) =>
            id !== viewer.id && !viewer.blockedIds.has(id) && getDistanceKm(cell) < radiusKm,
    });
    const bands = new Map(positions.map(({ id, cell }) => [id, getBand(getDistanceKm(cell))]));
    const members = await loadMemberViews([...bands.keys()], viewer);

    const items = members.map((member) => ({ ...member, band: bands.get(member.id) }));
    return { items: sortBy(items, [getBandIndex, ({ name }) => name.toLowerCase()]), nextCursor };
}

export default { schema, handler: listNearbyMembers };
