/** The queries of a Gym Page and of Gym Admin. */
import { pick } from 'es-toolkit/object';
import callAction from '../firebase/callAction.js';
import fetchRecord from '../firebase/fetchRecord.js';

export function getGymQuery(gymId) {
    return {
        queryKey: ['gym', gymId],
        async queryFn() {
            const gym = await fetchRecord(`gyms/${gymId}`);
            return gym && pick(gym, ['id', 'name', 'address', 'lat', 'lng']);
        },
    };
}

export function getGymPostsQuery(gymId) {
    return {
        queryKey: ['posts', 'gym', gymId],
        fetchPage: (cursor) => callAction('gyms', 'listGymPosts', { gymId, cursor }),
    };
}

export const hiddenPostsQuery = {
    queryKey: ['posts', 'gym', 'hidden'],
    fetchPage: (cursor) => callAction('gyms', 'listHiddenPosts', { cursor }),
};

export function getTrainersQuery(gymId) {
    return {
        queryKey: ['trainers', gymId],
        fetchPage: (cursor) => callAction('gyms', 'listTrainers', { gymId, cursor }),
    };
}
