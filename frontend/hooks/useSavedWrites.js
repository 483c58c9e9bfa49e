/** Returns the changes to folders and saves that are still in the outbox, oldest first. */
import { isQueuedSavedWrite } from '../../backend/saved/savedWrites.js';
import useOutboxEntries from './useOutboxEntries.js';

export default function useSavedWrites(predicate = () => true) {
    return useOutboxEntries((write) => isQueuedSavedWrite(write) && predicate(write));
}
