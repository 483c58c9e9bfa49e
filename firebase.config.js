/** Creates the Firebase clients. Each entry point passes the result to App as a service. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { Platform } from 'react-native';

export default function createFirebase(config) {
    const app = initializeApp(config);
    const persistence =
        Platform.OS === 'web' ? browserLocalPersistence : getReactNativePersistence(AsyncStorage);
    return {
        auth: initializeAuth(app, { persistence }),
        db: getFirestore(app),
        functions: getFunctions(app),
    };
}
