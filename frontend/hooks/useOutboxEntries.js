/** Returns the queued writes that match `predicate`, oldest first. */
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import outboxStore from '../../backend/outbox/outboxStore.js';

export default function useOutboxEntries(predicate) {
    return useStore(
        outboxStore,
        useShallow(({ entries }) => entries.filter(predicate)),
    );
}
