/** Returns the URI of a file kept on the phone, once it is resolved. */
import { skipToken, useQuery } from '@tanstack/react-query';
import localFiles from '../../backend/device/localFiles.js';

export default function useLocalFileUri(name) {
    return useQuery({
        queryKey: ['localFile', name],
        queryFn: name ? () => localFiles.getUri(name) : skipToken,
        networkMode: 'always',
        gcTime: 0,
        meta: { persist: false },
    }).data;
}
