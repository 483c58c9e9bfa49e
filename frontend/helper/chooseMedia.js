/** Runs pickMedia. A denied camera permission is explained in a dialog that links to Settings. */
import pickMedia from '../../backend/media/pickMedia.js';
import offerSystemSettings from './offerSystemSettings.js';

export default async function chooseMedia(options) {
    try {
        return await pickMedia(options);
    } catch (error) {
        if (error.code !== 'permission-denied') throw error;
        await offerSystemSettings({ title: 'Camera access is off', message: error.message });
        return [];
    }
}
