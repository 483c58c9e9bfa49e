/** Returns an image URI for each of `timesSec` in a local video, or null while there is none. */
import { skipToken, useQuery } from '@tanstack/react-query';
import captureFrames from '../../backend/video/captureFrames.js';
import { MINUTE_MS } from '../../functions/domain/time.js';

export default function useVideoFrames(uri, timesSec, width) {
    const { data } = useQuery({
        queryKey: ['videoFrames', uri, timesSec, width],
        queryFn: uri ? () => captureFrames(uri, timesSec, width) : skipToken,
        networkMode: 'always',
        staleTime: Infinity,
        gcTime: 5 * MINUTE_MS,
        meta: { persist: false },
    });
    return data ?? timesSec.map(() => null);
}
