/**
 * Refetches queries after a queued write, so that the stored item replaces the pending one without
 * a gap. The wait is bounded: a slow refetch must not make the outbox retry a write that succeeded.
 */
import { noop } from 'es-toolkit/function';
import { withTimeout } from 'es-toolkit/promise';
import queryClient from './queryClient.js';

const REFETCH_TIMEOUT_MS = 5000;

export default function refetchAfterWrite({ queryKey }) {
    const refetch = () => queryClient.invalidateQueries({ queryKey });
    return withTimeout(refetch, REFETCH_TIMEOUT_MS).catch(noop);
}
