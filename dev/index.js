/** Development entry: runs the app on the local emulators and hands it the stand-ins. */
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import App from '../App.js';
import createHealthSource from '../backend/health/createHealthSource.js';
import createFirebase from '../firebase.config.js';
import connectEmulators from './connectEmulators.js';
import { DEFAULT_PORTS, FIREBASE_CONFIG, getPorts } from './project.js';
import createLocalNotifier from './standIns/createLocalNotifier.js';
import createLoopbackMediaStore from './standIns/createLoopbackMediaStore.js';
import sampleHealthSource from './standIns/sampleHealthSource.js';
import uploadFile from './standIns/uploadFile.js';

// The stack runs on the host that served the app, and all its ports share one offset.
const appUrl = new URL(
    Platform.OS === 'web' ? window.location.origin : `http://${Constants.expoConfig.hostUri}`,
);
const host = appUrl.hostname;
const ports = getPorts(Number(appUrl.port) - DEFAULT_PORTS.app);
const standInsUrl = `http://${host}:${ports.standIns}`;

const firebase = connectEmulators(createFirebase(FIREBASE_CONFIG), { host, ports });

const services = {
    firebase,
    supportEmail: 'support@liftfolk.test',
    mediaStore: createLoopbackMediaStore({ standInsUrl, auth: firebase.auth, uploadFile }),
    notifier: createLocalNotifier({ standInsUrl }),
    healthSource: Platform.OS === 'web' ? sampleHealthSource : createHealthSource(),
};

function DevApp() {
    return <App services={services} />;
}

registerRootComponent(DevApp);
