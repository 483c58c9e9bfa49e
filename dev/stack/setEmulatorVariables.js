/** Points the Admin SDK at the emulators. Import it before the SDK is initialized. */
import { PROJECT_ID } from '../project.js';
import { getUrl } from './environment.js';

Object.assign(process.env, {
    GCLOUD_PROJECT: PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: new URL(getUrl('firestore')).host,
    FIREBASE_AUTH_EMULATOR_HOST: new URL(getUrl('auth')).host,
    METADATA_SERVER_DETECTION: 'none',
});
