/** Opens the app's page in the phone's settings. A browser has no such link, so it gets directions. */
import { Linking, Platform } from 'react-native';
import showToast from './showToast.js';

export default async function openSystemSettings() {
    if (Platform.OS === 'web') {
        showToast('Open the site settings beside the address bar to change what Liftfolk may use.');
    } else {
        await Linking.openSettings();
    }
}
