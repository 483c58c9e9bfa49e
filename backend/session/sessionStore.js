/**
 * Who is signed in. `user` is their private User document and `profile` their public one;
 * each is null until it exists.
 */
import { createStore } from 'zustand';

export const SIGNED_OUT = { userId: null, user: null, profile: null };

export default createStore(() => ({ isRestored: false, ...SIGNED_OUT }));
