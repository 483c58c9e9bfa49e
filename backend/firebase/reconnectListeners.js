/**
 * Restarts Firestore's connection when the network returns. The SDK does this itself in a browser;
 * on a phone it gets no such event, and would wait out a backoff of up to a minute.
 */
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { Platform } from 'react-native';
import { getFirebase } from '../services/registry.js';

export default async function reconnectListeners() {
    if (Platform.OS === 'web') return;
    const { db } = getFirebase();
    await disableNetwork(db);
    await enableNetwork(db);
}
