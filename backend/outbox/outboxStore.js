/** The signed-in account's outbox, its entries, and upload progress by entry sequence. */
import { createStore } from 'zustand';

export default createStore(() => ({ outbox: null, entries: [], progress: {} }));
