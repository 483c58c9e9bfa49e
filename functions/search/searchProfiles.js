/**
 * Finds accounts by handle, name or specialty. The first page adds the exact handle and matches at
 * the caller's gym. Each page ranks those first, then the rest by followers.
 */
import { orderBy, uniqBy } from 'es-toolkit/array';
import * as z from 'zod';
import { handleSchema, SELECTABLE_ACCOUNT_TYPES } from '../domain/accountSchemas.js';
import { idSchema } from '../domain/commonSchemas.js';
import { MAX_SEARCH_LENGTH, toSearchWords } from '../domain/searchTerms.js';
import toMemberSummary from '../domain/toMemberSummary.js';
import { isProfileVisible } from '../domain/visibility.js';
import { db } from '../runtime/firebase.js';
import loadRecord from '../runtime/loadRecord.js';
import loadUnion from '../runtime/loadUnion.js';
import filterByWords from './filterByWords.js';
import loadMatchPage from './loadMatchPage.js';

const MAX_HOME_GYM_MATCHES = 10;
const NO_MATCHES = { records: [], lastId: null };

const schema = z.object({
    text: z.string().max(MAX_SEARCH_LENGTH, 'Search for something shorter.'),
    type: z.enum(SELECTABLE_ACCOUNT_TYPES).nullish(),
    // `promotedIds` are the accounts that the first page added. Later pages leave them out.
    cursor: z
        .object({ lastId: idSchema, promotedIds: z.array(idSchema).max(MAX_HOME_GYM_MATCHES + 1) })
        .nullish(),
});

function toSearchResult({ specialties, ...profile }) {
    return { ...toMemberSummary(profile), ...(specialties && { specialties }) };
}

async function searchProfiles({ text, type, cursor }, { viewer }) {
    const words = toSearchWords(text);
    const handle = handleSchema.safeParse(text).data;
    const { homeGymId } = await loadRecord('profiles', viewer.id);

    const activeProfiles = db.collection('profiles').where('status', '==', 'active');
    const candidates = type ? activeProfiles.where('type', '==', type) : activeProfiles;
    const matches = words.length > 0 ? filterByWords(candidates, words) : null;
    const promotedQueries = [
        handle && candidates.where('handle', '==', handle),
        homeGymId && matches?.where('homeGymId', '==', homeGymId).limit(MAX_HOME_GYM_MATCHES),
    ].filter(Boolean);
    const [promoted, { records, lastId }] = await Promise.all([
        cursor ? [] : loadUnion(promotedQueries),
        matches ? loadMatchPage(matches, cursor?.lastId) : NO_MATCHES,
    ]);

    const profiles = uniqBy([...promoted, ...records], (profile) => profile.id).filter(
        (profile) => isProfileVisible(profile, viewer) && !cursor?.promotedIds.includes(profile.id),
    );
    const ranked = orderBy(
        profiles,
        [
            (profile) => profile.handle === handle,
            (profile) => homeGymId !== null && profile.homeGymId === homeGymId,
            'followerCount',
        ],
        ['desc', 'desc', 'desc'],
    );
    const promotedIds = cursor?.promotedIds ?? promoted.map((profile) => profile.id);
    return { items: ranked.map(toSearchResult), nextCursor: lastId && { lastId, promotedIds } };
}

export default { schema, handler: searchProfiles };
