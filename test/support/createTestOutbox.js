/** An outbox over in-memory storage and a switchable network, for unit tests. */
import { createStore } from 'zustand';
import createOutbox from '../../backend/outbox/createOutbox.js';

export function createMemoryStorage() {
    const entries = new Map();
    return {
        load: async () => [...entries.values()],
        async add(entry) {
            entries.set(entry.sequence, entry);
            return entry;
        },
        save: async (entry) => entries.set(entry.sequence, entry),
        remove: async (entry) => entries.delete(entry.sequence),
    };
}

export default async function createTestOutbox({
    sendEntry,
    storage = createMemoryStorage(),
    isOnline = true,
}) {
    const store = createStore(() => ({ entries: [] }));
    const connection = createStore(() => isOnline);
    const network = { isOnline: connection.getState, subscribe: connection.subscribe };
    const outbox = createOutbox({ store, storage, network, sendEntry });
    await outbox.start();
    return {
        ...outbox,
        getEntries: () => store.getState().entries,
        setOnline: connection.setState,
    };
}
