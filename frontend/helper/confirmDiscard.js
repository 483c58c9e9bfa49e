/** Asks before unsaved changes are lost. Resolves to true if the member discards them. */
import confirmAction from './confirmAction.js';

export default function confirmDiscard({ title, message }) {
    return confirmAction({
        title,
        message,
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
    });
}
