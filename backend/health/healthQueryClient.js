/** The in-memory cache of health reads. It is apart from the app's cache, which is persisted. */
import { QueryClient } from '@tanstack/react-query';

const healthQueryClient = new QueryClient({
    defaultOptions: {
        queries: { networkMode: 'always', staleTime: Infinity, retry: false },
        mutations: { networkMode: 'always' },
    },
});

export default healthQueryClient;
