/** Changes the address and position of the caller's gym. */
import { getCell } from '../domain/grid.js';
import { gymSchema } from '../domain/gymSchemas.js';
import { HOUR_MS } from '../domain/time.js';
import { db } from '../runtime/firebase.js';
import requireGymAccount from './requireGymAccount.js';

async function moveGym({ address, lat, lng }, { viewer }) {
    requireGymAccount(viewer);
    await db.doc(`gyms/${viewer.id}`).update({ address, lat, lng, cell: getCell({ lat, lng }) });
}

export default {
    schema: gymSchema.omit({ name: true }),
    rateLimit: { limit: 30, windowMs: HOUR_MS },
    handler: moveGym,
};
