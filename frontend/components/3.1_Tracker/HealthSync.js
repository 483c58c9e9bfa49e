/** Syncs a connected health store on mount and on each return to the app. */
import { useEffect } from 'react';
import { AppState } from 'react-native';
import healthQueryClient from '../../../backend/health/healthQueryClient.js';
import syncHealth from '../../../backend/health/syncHealth.js';
import { getService } from '../../../backend/services/registry.js';
import showError from '../../helper/showError.js';
import useSession from '../../hooks/useSession.js';

export default function HealthSync() {
    const { userId } = useSession();
    useEffect(() => {
        function syncIfActive(appState) {
            if (appState === 'active') {
                syncHealth(userId, getService('healthSource')).catch(showError);
            }
        }
        syncIfActive(AppState.currentState);
        const subscription = AppState.addEventListener('change', syncIfActive);
        return () => subscription.remove();
    }, [userId]);
    // This unmounts at sign-out, when the member's health data must leave memory.
    useEffect(() => () => healthQueryClient.clear(), []);
    return null;
}
