/** Ends the match with a member, which removes its chat for both. */
import updateCachedLists from '../cache/updateCachedLists.js';
import callAction from '../firebase/callAction.js';
import matchesQuery from './matchesQuery.js';

export default async function unmatchMember(userId) {
    await callAction('dating', 'unmatchMember', { userId });
    await updateCachedLists({ queryKey: matchesQuery.queryKey }, (matches) =>
        matches.filter((match) => match.member.id !== userId),
    );
}
