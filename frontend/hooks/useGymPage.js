/** Loads a Gym Page's gym, profile, training now and selected section in parallel. */
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { getTrainingNowPreviewQuery } from '../../backend/gyms/checkInQueries.js';
import { getGymQuery } from '../../backend/gyms/gymQueries.js';
import getProfileQuery from '../../backend/profiles/getProfileQuery.js';
import { GYM_SECTIONS } from '../components/4.0_GymPage/gymSections.js';
import useLiveQuery from './useLiveQuery.js';
import usePagedList from './usePagedList.js';
import useTrainingNow from './useTrainingNow.js';

export default function useGymPage(gymId) {
    const [sectionName, setSectionName] = useState('posts');
    const gymQuery = useQuery(getGymQuery(gymId));
    const profileQuery = useLiveQuery(getProfileQuery(gymId));
    const trainingNow = useTrainingNow(getTrainingNowPreviewQuery(gymId));
    const list = usePagedList(GYM_SECTIONS[sectionName].getQuery(gymId));

    const error = gymQuery.error ?? profileQuery.error;
    const query = {
        error,
        isPending: !error && (gymQuery.isPending || profileQuery.isPending),
        isPaused: profileQuery.isPaused,
        refetch: () => Promise.all([gymQuery.refetch(), profileQuery.refetch()]),
    };
    const refresh = () => Promise.all([list.refresh(), trainingNow.refetch(), gymQuery.refetch()]);
    const gym = gymQuery.data && profileQuery.data && { ...gymQuery.data, ...profileQuery.data };

    return { gym, query, trainingNow, sectionName, setSectionName, list: { ...list, refresh } };
}
