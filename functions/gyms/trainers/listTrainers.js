/** Returns a page of the trainers who link a gym, with their specialties. */
import * as z from 'zod';
import { cursorSchema, idSchema } from '../../domain/commonSchemas.js';
import { isProfileVisible } from '../../domain/visibility.js';
import buildMemberViews from '../../follows/buildMemberViews.js';
import { db } from '../../runtime/firebase.js';
import loadPage from '../../runtime/loadPage.js';
import requireVisibleGym from '../requireVisibleGym.js';

const PAGE_SIZE = 30;

const schema = z.object({ gymId: idSchema, cursor: cursorSchema });

async function listTrainers({ gymId, cursor }, { viewer }) {
    const query = db.collection('profiles').where('affiliationGymIds', 'array-contains', gymId);
    const [page] = await Promise.all([
        loadPage(query, { orderBy: 'createdAt', direction: 'asc', cursor, pageSize: PAGE_SIZE }),
        requireVisibleGym(gymId, viewer),
    ]);
    const profiles = page.records.filter((profile) => isProfileVisible(profile, viewer));
    const items = (await buildMemberViews(profiles, viewer)).map((member, index) => ({
        ...member,
        specialties: profiles[index].specialties,
    }));
    return { items, nextCursor: page.nextCursor };
}

export default { schema, handler: listTrainers };
