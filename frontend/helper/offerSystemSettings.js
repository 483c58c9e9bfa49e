/** Explains a denied permission in a dialog that links to the phone's settings. */
import confirmAction from './confirmAction.js';
import openSystemSettings from './openSystemSettings.js';

export default async function offerSystemSettings({ title, message }) {
    const isConfirmed = await confirmAction({
        title,
        message,
        confirmLabel: 'Open Settings',
        cancelLabel: 'Not now',
    });
    if (isConfirmed) await openSystemSettings();
}
