/** Reads the device's position, snapped to the grid, and again when the app returns to the foreground. */
import { useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import getCurrentPosition from '../../backend/location/getCurrentPosition.js';
import { snapPosition } from '../../functions/domain/grid.js';
import { MINUTE_MS } from '../../functions/domain/time.js';

const MAX_AGE_MS = 5 * MINUTE_MS;

/** @param canPrompt Whether the first read may show the permission dialog. `retry` always may. */
export default function usePosition({ isEnabled = true, canPrompt = true } = {}) {
    // Closing Android's permission dialog refocuses the app, so a refetch must not prompt again.
    const canPromptRef = useRef(canPrompt);
    const { data, error, isFetching, refetch } = useQuery({
        queryKey: ['position', { canPrompt }],
        async queryFn() {
            const options = { canPrompt: canPromptRef.current };
            canPromptRef.current = false;
            return snapPosition(await getCurrentPosition(options));
        },
        enabled: isEnabled,
        staleTime: MAX_AGE_MS,
        retry: false,
        networkMode: 'always',
        meta: { persist: false },
    });

    function retry() {
        canPromptRef.current = true;
        return refetch();
    }

    return { position: error ? null : (data ?? null), error, isLocating: isFetching, retry };
}
