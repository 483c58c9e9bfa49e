/** Finds accounts by handle, name or specialty: the exact handle, then the caller's gym, then by followers. */
import { compact, orderBy } from 'es-toolkit/array';
import * as z from 'zod';
import { handleSchema, SELECTABLE_ACCOUNT_TYPES } from '../domain/accountSchemas.js';
import { MAX_SEARCH_LENGTH, toSearchWords } from '../domain/searchTerms.js';
import toMemberSummary from '../domain/toMemberSummary.js';
import { isProfileVisible } from '../domain/visibility.js';
import { db } from '../runtime/firebase.js';
import loadRecord from '../runtime/loadRecord.js';
import filterByWords from './filterByWords.js';
import loadUnion from './loadUnion.js';

const MAX_MATCHES = 20;
const MAX_HOME_GYM_MATCHES = 10;

const schema = z.object({
    text: z.string().max(MAX_SEARCH_LENGTH, 'Search for something shorter.'),
    type: z.enum(SELECTABLE_ACCOUNT_TYPES).nullish(),
});

function toSearchResult({ specialties, ...profile }) {
    return { ...toMemberSummary(profile), ...(specialties && { specialties }) };
}

async function searchProfiles({ text, type }, { viewer }) {
    const words = toSearchWords(text);
    const handle = handleSchema.safeParse(text).data;
    const { homeGymId } = await loadRecord('profiles', viewer.id);

    const activeProfiles = db.collection('profiles').where('status', '==', 'active');
    const candidates = type ? activeProfiles.where('type', '==', type) : activeProfiles;
    const matches = words.length > 0 ? filterByWords(candidates, words) : null;
    const profiles = await loadUnion(
        compact([
            handle && candidates.where('handle', '==', handle),
            homeGymId && matches?.where('homeGymId', '==', homeGymId).limit(MAX_HOME_GYM_MATCHES),
            matches?.limit(MAX_MATCHES),
        ]),
    );

    const ranked = orderBy(
        profiles.filter((profile) => isProfileVisible(profile, viewer)),
        [
            (profile) => profile.handle === handle,
            (profile) => homeGymId !== null && profile.homeGymId === homeGymId,
            'followerCount',
        ],
        ['desc', 'desc', 'desc'],
    );
    return { items: ranked.map(toSearchResult), nextCursor: null };
}

export default { schema, handler: searchProfiles };
