/** The query of one recent match. Its data is null if the other member is no longer visible. */
import matchesQuery from './matchesQuery.js';

export default function getMatchQuery(matchId) {
    return {
        queryKey: ['match', matchId],
        async queryFn() {
            const { items } = await matchesQuery.fetchPage(null);
            return items.find((match) => match.id === matchId) ?? null;
        },
        meta: { persist: false },
    };
}
