/** The cache of server data. It holds one account's data at a time. */
import { QueryClient } from '@tanstack/react-query';
import { DAY_MS } from '../../functions/domain/time.js';
import UserError from '../../functions/domain/UserError.js';

export const CACHE_MAX_AGE_MS = 14 * DAY_MS;
const MAX_RETRIES = 2;

export default new QueryClient({
    defaultOptions: {
        queries: {
            gcTime: CACHE_MAX_AGE_MS,
            retry: (failureCount, error) =>
                !(error instanceof UserError) && failureCount < MAX_RETRIES,
        },
        // Writes that should wait for a connection go through the outbox; the rest fail at once.
        mutations: { networkMode: 'always' },
    },
});
