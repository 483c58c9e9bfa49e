/** Returns the changes to folders and saves that are still in the outbox, oldest first. */
import { SAVED_LANE } from '../../backend/saved/savedWrites.js';
import useOutboxEntries from './useOutboxEntries.js';

export default function useSavedWrites() {
    return useOutboxEntries(({ lane, state }) => lane === SAVED_LANE && state !== 'failed');
}
