/** Feeds network and foreground state to the query cache and the outbox. */
import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';
import reconnectListeners from '../firebase/reconnectListeners.js';

function setOnline({ isConnected }) {
    if (isConnected && !onlineManager.isOnline()) reconnectListeners();
    onlineManager.setOnline(Boolean(isConnected));
}

function handleAppStateChange(state) {
    focusManager.setFocused(state === 'active');
    // Android blocks a background app's network, and expo-network reports no event on unblocking.
    if (state === 'active') getNetworkStateAsync().then(setOnline);
}

export default function watchConnectivity() {
    getNetworkStateAsync().then(setOnline);
    addNetworkStateListener(setOnline);
    AppState.addEventListener('change', handleAppStateChange);
}
