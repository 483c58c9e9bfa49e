/** Copies `text` to the clipboard, and shows the outcome in a toast. */
import { setStringAsync } from 'expo-clipboard';
import showToast from './showToast.js';

export default async function copyText(text, successMessage = 'Copied.') {
    showToast((await setStringAsync(text)) ? successMessage : "That couldn't be copied.");
}
