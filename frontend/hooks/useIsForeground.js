/** Returns whether the app is in the foreground. */
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (listener) => focusManager.subscribe(listener);

export default function useIsForeground() {
    return useSyncExternalStore(subscribe, () => focusManager.isFocused());
}
