/** Copies the link that opens an in-app `path`. */
import { createURL } from 'expo-linking';
import copyText from './copyText.js';

export default function copyLink(path) {
    return copyText(createURL(path.replace(/^\//, '')), 'Link copied.');
}
