/** Creates the Firebase clients. Each entry point passes the result to App as a service. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFunctions } from 'firebase/functions';
import { Platform } from 'react-native';
import waitForFirstPaint from './backend/device/waitForFirstPaint.js';

/** The first screen renders from storage, so it does not wait for the largest library. */
async function loadFirestore(app) {
    await waitForFirstPaint();
    const { default: createFirestore } = await import('./backend/firebase/createFirestore.js');
    return createFirestore(app);
}

export default function createFirebase(config) {
    const app = initializeApp(config);
    const persistence =
        Platform.OS === 'web' ? browserLocalPersistence : getReactNativePersistence(AsyncStorage);
    return {
        auth: initializeAuth(app, { persistence }),
        functions: getFunctions(app),
        loadFirestore: () => loadFirestore(app),
    };
}
