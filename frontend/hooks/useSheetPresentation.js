/** Presents a BottomSheetModal on mount. The modal outlives the component while it animates out. */
import { useCallback, useEffect, useId, useRef } from 'react';
import { Keyboard } from 'react-native';
import useOpenSheets, { registerSheet } from './useOpenSheets.js';

function isSheetOpen(sheetId) {
    return useOpenSheets.getState().sheetIds.includes(sheetId);
}

export default function useSheetPresentation(onClose) {
    const sheetId = useId();
    const modalRef = useRef(null);
    // React clears modalRef on unmount; this copy stays usable.
    const latestRef = useRef(null);

    useEffect(() => {
        latestRef.current = { modal: modalRef.current, onClose };
    });
    useEffect(() => {
        Keyboard.dismiss();
        modalRef.current.present();
        return registerSheet(sheetId);
    }, [sheetId]);

    // A late event from this sheet must not close one that was opened after it.
    const requestClose = useCallback(() => {
        if (isSheetOpen(sheetId)) {
            latestRef.current.onClose();
        }
    }, [sheetId]);

    // The library still opens a modal that was unmounted before its first layout.
    const closeIfUnmounted = useCallback(() => {
        if (!isSheetOpen(sheetId)) {
            latestRef.current.modal.forceClose();
        }
    }, [sheetId]);

    return { sheetId, modalRef, requestClose, closeIfUnmounted };
}
