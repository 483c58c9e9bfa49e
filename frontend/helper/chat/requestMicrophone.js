/** Asks for the microphone. A refusal is explained in a dialog that links to Settings. */
import { requestRecordingPermissionsAsync } from 'expo-audio';
import offerSystemSettings from '../offerSystemSettings.js';

export default async function requestMicrophone() {
    const { granted } = await requestRecordingPermissionsAsync();
    if (granted) return true;

    await offerSystemSettings({
        title: 'Microphone access is off',
        message: 'Liftfolk needs the microphone to record voice notes. Allow it in Settings.',
    });
    return false;
}
