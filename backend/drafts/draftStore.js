/** The drafts of the account `userId`, by id. */
import { createStore } from 'zustand';

export default createStore(() => ({ userId: null, drafts: {} }));
