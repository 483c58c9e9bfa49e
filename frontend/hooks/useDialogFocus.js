/** Returns a ref. In a browser, keyboard focus moves into its element while `isOpen`, then back. */
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';

export default function useDialogFocus(isOpen) {
    const dialogRef = useRef(null);
    useEffect(() => {
        const dialog = dialogRef.current;
        if (Platform.OS !== 'web' || !isOpen || dialog.contains(document.activeElement)) {
            return undefined;
        }
        const opener = document.activeElement;
        dialog.focus({ preventScroll: true });
        return () => {
            // Focus stays where it is if another layer has already taken it.
            if (dialog.contains(document.activeElement)) {
                opener.focus({ preventScroll: true });
            }
        };
    }, [isOpen]);
    return dialogRef;
}
