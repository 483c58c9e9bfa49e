/** The name of a home gym, or null if the member can no longer see that gym. */
import fetchRecord from '../firebase/fetchRecord.js';

export default function getGymNameQuery(gymId) {
    return {
        queryKey: ['gymName', gymId],
        queryFn: async () => (await fetchRecord(`gyms/${gymId}`))?.name ?? null,
    };
}
