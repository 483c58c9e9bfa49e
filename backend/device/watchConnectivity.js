/** Feeds network and foreground state to the query cache and the outbox. */
import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

export default function watchConnectivity() {
    const setOnline = ({ isConnected }) => onlineManager.setOnline(Boolean(isConnected));
    getNetworkStateAsync().then(setOnline);
    const subscriptions = [
        addNetworkStateListener(setOnline),
        AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active')),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
}
