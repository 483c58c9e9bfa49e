/**
 * Restarts Firestore's connection when the network returns. The SDK does this itself in a browser;
 * on a phone it gets no such event, and would wait out a backoff of up to a minute.
 */
import { Platform } from 'react-native';
import loadFirestore from './loadFirestore.js';

export default async function reconnectListeners() {
    if (Platform.OS === 'web') return;
    const { db, disableNetwork, enableNetwork } = await loadFirestore();
    await disableNetwork(db);
    await enableNetwork(db);
}
