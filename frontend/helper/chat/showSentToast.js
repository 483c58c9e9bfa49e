/** Confirms a message that was queued from outside its chat. */
import { onlineManager } from '@tanstack/react-query';
import showToast from '../showToast.js';

export default function showSentToast() {
    showToast(onlineManager.isOnline() ? 'Sent.' : 'It will be sent when you reconnect.');
}
