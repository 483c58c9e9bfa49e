/** Finds gyms by name, also during Profile Setup. Empty text lists some gyms to choose from. */
import * as z from 'zod';
import { toRecord } from '../domain/records.js';
import { MAX_SEARCH_LENGTH, toSearchWords } from '../domain/searchTerms.js';
import toMemberSummary from '../domain/toMemberSummary.js';
import loadVisibleProfiles from '../profiles/loadVisibleProfiles.js';
import { db } from '../runtime/firebase.js';
import filterByWords from './filterByWords.js';

const MAX_MATCHES = 20;

const schema = z.object({
    text: z.string().max(MAX_SEARCH_LENGTH, 'Search for something shorter.'),
});

async function searchGyms({ text }, { viewer }) {
    const query = filterByWords(db.collection('gyms'), toSearchWords(text));
    const gyms = (await query.limit(MAX_MATCHES).get()).docs.map(toRecord);
    const gymIds = gyms.map((gym) => gym.id);
    const profiles = await loadVisibleProfiles(gymIds, viewer);

    const items = gyms
        .filter((gym) => profiles.has(gym.id))
        .map(({ id, name, address }) => ({ ...toMemberSummary(profiles.get(id)), name, address }))
        .sort((first, second) => first.name.localeCompare(second.name));
    return { items, nextCursor: null };
}

export default { schema, access: 'registered', handler: searchGyms };
