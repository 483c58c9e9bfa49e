/** Finds gyms by name, also during Profile Setup. Empty text lists some gyms to choose from. */
import * as z from 'zod';
import { idSchema } from '../domain/commonSchemas.js';
import { MAX_SEARCH_LENGTH, toSearchWords } from '../domain/searchTerms.js';
import toMemberSummary from '../domain/toMemberSummary.js';
import loadVisibleProfiles from '../profiles/loadVisibleProfiles.js';
import { db } from '../runtime/firebase.js';
import filterByWords from './filterByWords.js';
import loadMatchPage from './loadMatchPage.js';

const schema = z.object({
    text: z.string().max(MAX_SEARCH_LENGTH, 'Search for something shorter.'),
    cursor: idSchema.nullish(),
});

async function searchGyms({ text, cursor }, { viewer }) {
    const query = filterByWords(db.collection('gyms'), toSearchWords(text));
    const { records: gyms, lastId } = await loadMatchPage(query, cursor);
    const gymIds = gyms.map((gym) => gym.id);
    const profiles = await loadVisibleProfiles(gymIds, viewer);

    const items = gyms
        .filter((gym) => profiles.has(gym.id))
        .map(({ id, name, address }) => ({ ...toMemberSummary(profiles.get(id)), name, address }))
        .sort((first, second) => first.name.localeCompare(second.name));
    return { items, nextCursor: lastId };
}

export default { schema, access: 'registered', handler: searchGyms };
