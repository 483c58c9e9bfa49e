/**
 * Returns a query result whose `data` is the exports of components.js. A browser downloads them
 * after the first paint. A phone has them in its bundle, so there `data` is always set.
 */
import { QueryClient, useQuery } from '@tanstack/react-query';
import { Platform } from 'react-native';
import waitForFirstPaint from '../../backend/device/waitForFirstPaint.js';

const DOWNLOAD_QUERY = {
    queryKey: ['deferredComponents'],
    async queryFn() {
        await waitForFirstPaint();
        return import('./components.js');
    },
    staleTime: Infinity,
    gcTime: Infinity,
    networkMode: 'offlineFirst',
    retry: 1,
};

// The app's own client is persisted, and cleared on sign-out.
const downloadClient = new QueryClient();

export function prefetchDeferredComponents() {
    if (Platform.OS !== 'web') return;
    // A mounted client repeats a failed download on reconnecting.
    downloadClient.mount();
    downloadClient.prefetchQuery(DOWNLOAD_QUERY);
}

function useDownloadedComponents() {
    return useQuery(DOWNLOAD_QUERY, downloadClient);
}

// Expo removes the other platform's branch, so `require` adds nothing to the web's first script.
export default Platform.OS === 'web'
    ? useDownloadedComponents
    : () => ({ data: require('./components.js') });
