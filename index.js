/** Production entry. Add your mediaStore and notifier adapters to `createServices`. */
import { registerRootComponent } from 'expo';
import App from './App.js';
import createHealthSource from './backend/health/createHealthSource.js';
import createFirebase from './firebase.config.js';
import MissingSettings from './frontend/components/MissingSettings.js';

// Expo inlines only static `process.env.EXPO_PUBLIC_*` expressions. Metro caches the inlined
// values, so export with `--clear` after changing one.
const SETTINGS = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    EXPO_PUBLIC_SUPPORT_EMAIL: process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
};

function createServices() {
    return {
        supportEmail: SETTINGS.EXPO_PUBLIC_SUPPORT_EMAIL,
        healthSource: createHealthSource(),
        firebase: createFirebase({
            apiKey: SETTINGS.EXPO_PUBLIC_FIREBASE_API_KEY,
            projectId: SETTINGS.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
            appId: SETTINGS.EXPO_PUBLIC_FIREBASE_APP_ID,
        }),
    };
}

const missingNames = Object.keys(SETTINGS).filter((name) => !SETTINGS[name]);
const services = missingNames.length === 0 ? createServices() : null;

function Root() {
    return services ? <App services={services} /> : <MissingSettings names={missingNames} />;
}

registerRootComponent(Root);
