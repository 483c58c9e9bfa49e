/** Returns `{ userId, user, profile }` of the signed-in member. */
import { useStore } from 'zustand';
import sessionStore from '../../backend/session/sessionStore.js';

export default function useSession() {
    return useStore(sessionStore);
}
