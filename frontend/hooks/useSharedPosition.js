/** Like usePosition, and also stores the position on the server while `isShared` is true. */
import { useQuery } from '@tanstack/react-query';
import savePosition from '../../backend/location/savePosition.js';
import usePosition from './usePosition.js';

export default function useSharedPosition({ isShared = true, ...positionOptions } = {}) {
    const location = usePosition(positionOptions);
    const { position } = location;
    const saving = useQuery({
        // With `isShared` in the key and no gcTime, sharing again after a pause saves again.
        queryKey: ['savedPosition', position, isShared],
        queryFn: () => savePosition(position),
        enabled: isShared && position !== null,
        staleTime: Infinity,
        gcTime: 0,
        meta: { persist: false },
    });

    return {
        ...location,
        isSaved: saving.isSuccess,
        saveError: saving.error,
        retrySave: saving.refetch,
    };
}
