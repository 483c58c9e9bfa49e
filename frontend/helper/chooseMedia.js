/** Runs pickMedia. A denied camera permission is explained in a dialog that links to Settings. */
import pickMedia from '../../backend/media/pickMedia.js';
import confirmAction from './confirmAction.js';
import openSystemSettings from './openSystemSettings.js';

export default async function chooseMedia(options) {
    try {
        return await pickMedia(options);
    } catch (error) {
        if (error.code !== 'permission-denied') throw error;
        const shouldOpenSettings = await confirmAction({
            title: 'Camera access is off',
            message: error.message,
            confirmLabel: 'Open Settings',
            cancelLabel: 'Not now',
        });
        if (shouldOpenSettings) await openSystemSettings();
        return [];
    }
}
