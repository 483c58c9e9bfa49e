/** Calls `onDismiss` on Android's back button or a browser's Escape key, for the top layer only. */
import { pull } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

const escapeListeners = [];

function subscribeToEscape(onEscape) {
    function listener(event) {
        if (event.key === 'Escape' && escapeListeners.at(-1) === listener) {
            event.stopImmediatePropagation();
            onEscape();
        }
    }
    escapeListeners.push(listener);
    window.addEventListener('keyup', listener, { capture: true });
    return () => {
        pull(escapeListeners, [listener]);
        window.removeEventListener('keyup', listener, { capture: true });
    };
}

function subscribeToBackButton(onBack) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
    });
    return () => subscription.remove();
}

const subscribe = Platform.OS === 'web' ? subscribeToEscape : subscribeToBackButton;

export default function useDismissRequest(onDismiss, isEnabled = true) {
    const handleDismiss = useEffectEvent(onDismiss);
    useEffect(() => (isEnabled ? subscribe(() => handleDismiss()) : undefined), [isEnabled]);
}
