/** Copies the link that opens an in-app `path`. */
import { setStringAsync } from 'expo-clipboard';
import { createURL } from 'expo-linking';
import showToast from './showToast.js';

export default async function copyLink(path) {
    const isCopied = await setStringAsync(createURL(path.replace(/^\//, '')));
    showToast(isCopied ? 'Link copied.' : "The link couldn't be copied.");
}
