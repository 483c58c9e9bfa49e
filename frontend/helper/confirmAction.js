/** Asks for confirmation in DialogHost. Resolves to true only if the member confirms. */
import { create } from 'zustand';

export const useDialogStore = create(() => ({ dialog: null, isOpen: false }));

export function resolveDialog(isConfirmed) {
    useDialogStore.getState().dialog?.resolve(isConfirmed);
    useDialogStore.setState({ isOpen: false });
}

export default function confirmAction({
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive = false,
}) {
    resolveDialog(false);
    return new Promise((resolve) => {
        const dialog = { title, message, confirmLabel, cancelLabel, isDestructive, resolve };
        useDialogStore.setState({ dialog, isOpen: true });
    });
}
