/** The paged query of members nearby. The key omits `position`, so the cache opens before a fix. */
import callAction from '../firebase/callAction.js';

export default function getNearbyQuery(position, radiusKm) {
    return {
        queryKey: ['nearby', radiusKm],
        fetchPage: (cursor) =>
            callAction('location', 'listNearbyMembers', { position, radiusKm, cursor }),
        enabled: position !== null,
    };
}
