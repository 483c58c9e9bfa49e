/** Stores the caller's grid cell if they have discovery or dating on. */
import { getCell } from '../domain/grid.js';
import { positionSchema } from '../domain/locationSchemas.js';
import { HOUR_MS } from '../domain/time.js';
import syncPosition from './syncPosition.js';

async function savePosition(position, { viewer }) {
    if (viewer.type !== 'gym') await syncPosition(viewer.id, getCell(position));
}

export default {
    schema: positionSchema,
    rateLimit: { limit: 60, windowMs: HOUR_MS },
    handler: savePosition,
};
