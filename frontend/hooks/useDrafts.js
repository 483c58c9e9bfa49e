/** Returns the member's drafts by id, or null while they are being read from the phone. */
import { useEffect } from 'react';
import { useStore } from 'zustand';
import draftStore from '../../backend/drafts/draftStore.js';
import loadDrafts from '../../backend/drafts/loadDrafts.js';
import showError from '../helper/showError.js';
import useSession from './useSession.js';

export default function useDrafts() {
    const { userId } = useSession();
    useEffect(() => {
        loadDrafts(userId).catch(showError);
    }, [userId]);
    return useStore(draftStore, (state) => (state.userId === userId ? state.drafts : null));
}
