/** Returns whether the phone has a network connection. */
import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (listener) => onlineManager.subscribe(listener);

export default function useIsOnline() {
    return useSyncExternalStore(subscribe, () => onlineManager.isOnline());
}
