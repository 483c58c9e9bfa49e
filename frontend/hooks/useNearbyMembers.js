/** The paged list of members around `position`, refetched when the position changes cell. */
import { noop } from 'es-toolkit/function';
import { useEffect, useRef } from 'react';
import getNearbyQuery from '../../backend/location/getNearbyQuery.js';
import usePagedList from './usePagedList.js';

export default function useNearbyMembers(position, radiusKm) {
    const list = usePagedList(getNearbyQuery(position, radiusKm));
    const { refetch } = list;
    const previousPositionRef = useRef(position);

    useEffect(() => {
        const previousPosition = previousPositionRef.current;
        previousPositionRef.current = position;
        if (position && previousPosition && position !== previousPosition) refetch();
    }, [position, refetch]);

    // A manual fetch ignores `enabled`, and the server needs a position.
    return position ? list : { ...list, refresh: noop, loadMore: noop };
}
