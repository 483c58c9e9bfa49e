/**
 * One account's durable queue of writes. Entries in a lane are sent in order; lanes run in
 * parallel. A new entry replaces a queued one with the same type and id, and takes over its
 * receipt, so that an attempt at the old one that is still in transit cannot undo it.
 */
import { difference, uniqWith } from 'es-toolkit/array';
import { noop } from 'es-toolkit/function';
import { delay } from 'es-toolkit/promise';
import uuid from 'react-native-uuid';
import UserError from '../../functions/domain/UserError.js';

const RETRY_DELAYS_MS = [1000, 3000, 9000];
const RETRIES_EXHAUSTED_MESSAGE = "We couldn't reach Liftfolk.";
const STORAGE_FULL_MESSAGE = "This couldn't be saved on your phone. Free some space and try again.";

const isSameWrite = (first, second) => first.type === second.type && first.id === second.id;

/**
 * @param store A zustand store of `{ entries }` that screens observe.
 * @param storage `{ load(), add(entry, files), save(entry), remove(entry) }`
 * @param network `{ isOnline(), subscribe(listener) }`
 * @param sendEntry `(entry, { signal, saveChanges })`. It throws UserError for a final refusal.
 */
export default function createOutbox({
    store,
    storage,
    network,
    sendEntry,
    retryDelaysMs = RETRY_DELAYS_MS,
}) {
    const lifetime = new AbortController();
    const { signal } = lifetime;
    const busyLanes = new Set();
    let networkChangeCount = 0;
    let lastSequence = 0;

    const getEntries = () => (signal.aborted ? [] : store.getState().entries);
    const findEntry = (sequence) => getEntries().find((entry) => entry.sequence === sequence);

    function setEntries(entries) {
        if (!signal.aborted) store.setState({ entries });
    }

    function replaceEntry(updated) {
        setEntries(
            getEntries().map((entry) => (entry.sequence === updated.sequence ? updated : entry)),
        );
    }

    async function updateEntry(sequence, changes) {
        const entry = findEntry(sequence);
        if (!entry) return;
        replaceEntry({ ...entry, ...changes });
        // The stored entry stays valid if this fails: sending is idempotent.
        await storage.save({ ...entry, ...changes }).catch(noop);
    }

    async function removeEntry(entry) {
        setEntries(getEntries().filter(({ sequence }) => sequence !== entry.sequence));
        await storage.remove(entry).catch(noop);
    }

    async function handleFailure({ sequence, retryCount }, error) {
        const isRefusal = error instanceof UserError;
        if (isRefusal || retryCount === retryDelaysMs.length) {
            const errorMessage = isRefusal ? error.message : RETRIES_EXHAUSTED_MESSAGE;
            await updateEntry(sequence, { state: 'failed', errorMessage });
        } else {
            await updateEntry(sequence, { retryCount: retryCount + 1 });
            await delay(retryDelaysMs[retryCount], { signal }).catch(noop);
        }
    }

    async function attemptEntry(entry) {
        const networkChangeCountAtStart = networkChangeCount;
        const saveChanges = (changes) => updateEntry(entry.sequence, changes);
        try {
            await sendEntry(entry, { signal, saveChanges });
            await removeEntry(entry);
        } catch (error) {
            const stayedOnline = networkChangeCount === networkChangeCountAtStart;
            if (stayedOnline) await handleFailure(entry, error);
        }
    }

    function findNextEntry(lane) {
        const entry = getEntries().find(
            (queued) => queued.lane === lane && queued.state !== 'failed',
        );
        return network.isOnline() && entry?.state === 'pending' ? entry : null;
    }

    async function drainLane(lane) {
        if (busyLanes.has(lane)) return;
        busyLanes.add(lane);
        for (let entry = findNextEntry(lane); entry; entry = findNextEntry(lane)) {
            await attemptEntry(entry);
        }
        busyLanes.delete(lane);
    }

    function drainLanes() {
        getEntries().forEach((entry) => drainLane(entry.lane));
    }

    const unsubscribe = network.subscribe(() => {
        networkChangeCount += 1;
        drainLanes();
    });

    return {
        async start() {
            // The app can be killed between storing an entry and removing the one it replaces.
            const stored = await storage.load();
            const entries = uniqWith([...stored].reverse(), isSameWrite).reverse();
            await Promise.all(difference(stored, entries).map(removeEntry));
            lastSequence = entries.at(-1)?.sequence ?? 0;
            setEntries(entries);
            drainLanes();
        },

        stop() {
            setEntries([]);
            lifetime.abort();
            unsubscribe();
        },

        /** Resolves once the write is stored on the phone. */
        async enqueue({ files = [], ...write }) {
            const queuedAt = Date.now();
            lastSequence = Math.max(lastSequence + 1, queuedAt);
            const replaced = getEntries().filter((queued) => isSameWrite(queued, write));
            const entry = {
                ...write,
                receiptId: replaced.at(-1)?.receiptId ?? uuid.v4(),
                sequence: lastSequence,
                queuedAt,
                files: [],
                state: 'pending',
                retryCount: 0,
            };

            setEntries([...getEntries(), { ...entry, state: 'saving' }]);
            try {
                const stored = await storage.add(entry, files);
                const wasReplaced = !signal.aborted && !findEntry(entry.sequence);
                await Promise.all([...replaced, ...(wasReplaced ? [stored] : [])].map(removeEntry));
                replaceEntry(stored);
            } catch (cause) {
                await removeEntry(entry);
                throw new UserError(STORAGE_FULL_MESSAGE, { cause });
            } finally {
                drainLanes();
            }
        },

        async retry({ sequence }) {
            await updateEntry(sequence, { state: 'pending', retryCount: 0, errorMessage: null });
            drainLanes();
        },

        discard: removeEntry,
    };
}
