/** Feeds network and foreground state to the query cache and the outbox. */
import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';
import reconnectListeners from '../firebase/reconnectListeners.js';

export default function watchConnectivity() {
    function setOnline({ isConnected }) {
        if (isConnected && !onlineManager.isOnline()) reconnectListeners();
        onlineManager.setOnline(Boolean(isConnected));
    }

    getNetworkStateAsync().then(setOnline);
    const subscriptions = [
        addNetworkStateListener(setOnline),
        AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active')),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
}
