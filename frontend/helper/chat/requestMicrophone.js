/** Asks for the microphone. A refusal is explained in a dialog that links to Settings. */
import { requestRecordingPermissionsAsync } from 'expo-audio';
import confirmAction from '../confirmAction.js';
import openSystemSettings from '../openSystemSettings.js';

export default async function requestMicrophone() {
    const { granted } = await requestRecordingPermissionsAsync();
    if (granted) return true;

    const shouldOpenSettings = await confirmAction({
        title: 'Microphone access is off',
        message: 'Liftfolk needs the microphone to record voice notes. Allow it in Settings.',
        confirmLabel: 'Open Settings',
        cancelLabel: 'Not now',
    });
    if (shouldOpenSettings) await openSystemSettings();
    return false;
}
