/**
 * Refetches queries after a queued write, so that the stored item replaces the pending one without
 * a gap. The wait is bounded: a slow refetch must not make the outbox retry a write that succeeded.
 */
import { noop } from 'es-toolkit/function';
import { withTimeout } from 'es-toolkit/promise';
import queryClient from './queryClient.js';

const REFETCH_TIMEOUT_MS = 5000;

async function restartQueries(queryKey) {
    // Invalidating alone would keep a first fetch that began before the write.
    await queryClient.cancelQueries({ queryKey });
    await queryClient.invalidateQueries({ queryKey });
}

export default function refetchAfterWrite({ queryKey }) {
    return withTimeout(() => restartQueries(queryKey), REFETCH_TIMEOUT_MS).catch(noop);
}
