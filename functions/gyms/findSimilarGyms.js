/** Lists other gyms that a new or edited gym may duplicate. Also runs during Profile Setup. */
import { getCell } from '../domain/grid.js';
import { gymSchema } from '../domain/gymSchemas.js';
import isSimilarGym, { SIMILAR_GYM_RADIUS_M } from '../domain/isSimilarGym.js';
import listCellFilters from '../domain/listCellFilters.js';
import loadVisibleProfiles from '../profiles/loadVisibleProfiles.js';
import { db } from '../runtime/firebase.js';
import loadUnion from '../runtime/loadUnion.js';

const MAX_CANDIDATES = 200;

async function findSimilarGyms(gym, { viewer }) {
    const candidates = await loadUnion(
        listCellFilters(getCell(gym), SIMILAR_GYM_RADIUS_M / 1000).map(({ values }) =>
            db.collection('gyms').where('cell', 'in', values).limit(MAX_CANDIDATES),
        ),
    );
    const matches = candidates.filter(
        (other) => other.id !== viewer.id && isSimilarGym(gym, other),
    );
    const matchIds = matches.map(({ id }) => id);
    const profiles = await loadVisibleProfiles(matchIds, viewer);

    const items = matches
        .filter(({ id }) => profiles.has(id))
        .map(({ id, name, address }) => ({ id, name, address }));
    return { items, nextCursor: null };
}

export default { schema: gymSchema, access: 'registered', handler: findSimilarGyms };
