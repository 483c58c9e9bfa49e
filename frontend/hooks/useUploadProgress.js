/** Returns the uploaded fraction of an outbox entry's files. */
import { useStore } from 'zustand';
import outboxStore from '../../backend/outbox/outboxStore.js';

export default function useUploadProgress({ sequence }) {
    return useStore(outboxStore, ({ progress }) => progress[sequence] ?? 0);
}
