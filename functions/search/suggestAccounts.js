/** Suggests accounts to follow: the caller's gym, its members, then the most followed. */
import { compact, uniqBy } from 'es-toolkit/array';
import * as z from 'zod';
import { isProfileVisible } from '../domain/visibility.js';
import buildMemberViews from '../follows/buildMemberViews.js';
import { db } from '../runtime/firebase.js';
import loadRecord from '../runtime/loadRecord.js';
import loadUnion from '../runtime/loadUnion.js';

const CANDIDATES_PER_QUERY = 12;
const MAX_SUGGESTIONS = 12;

async function suggestAccounts(_input, { viewer }) {
    const { homeGymId } = await loadRecord('profiles', viewer.id);
    const mostFollowed = db
        .collection('profiles')
        .where('status', '==', 'active')
        .where('isPrivate', '==', false)
        .orderBy('followerCount', 'desc')
        .limit(CANDIDATES_PER_QUERY);
    const [homeGym, others] = await Promise.all([
        homeGymId && loadRecord('profiles', homeGymId),
        loadUnion(
            compact([homeGymId && mostFollowed.where('homeGymId', '==', homeGymId), mostFollowed]),
        ),
    ]);

    const profiles = uniqBy(compact([homeGym, ...others]), (profile) => profile.id).filter(
        (profile) => profile.id !== viewer.id && isProfileVisible(profile, viewer),
    );
    const members = await buildMemberViews(profiles, viewer);
    const items = members
        .map((member, index) => ({
            ...member,
            isFromHomeGym: homeGymId !== null && profiles[index].homeGymId === homeGymId,
        }))
        .filter((member) => member.followStatus === 'none')
        .slice(0, MAX_SUGGESTIONS);
    return { items, nextCursor: null };
}

export default { schema: z.object({}), handler: suggestAccounts };
