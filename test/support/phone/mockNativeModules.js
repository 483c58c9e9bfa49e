/** Installs the mocks that the native libraries ship, and completes those of jest-expo. */
import 'react-native-gesture-handler/jestSetup.js';
import '@shopify/flash-list/jestSetup.js';
import { noop } from 'es-toolkit/function';
import { requireNativeModule, SharedObject } from 'expo';
import { NativeModules } from 'react-native';

// FlashList's setup also replaces the list with an export that this version no longer has.
jest.dontMock('@shopify/flash-list');
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/mock.js'));
jest.mock('react-native-keyboard-controller', () =>
    require('react-native-keyboard-controller/jest'),
);
jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-constants', () => ({
    ...jest.requireActual('expo-constants'),
    __esModule: true,
    default: {
        executionEnvironment: 'bare',
        linkingUri: 'liftfolk://',
        expoConfig: require('../../../app.config.js').default,
    },
}));

/** jest-expo has no native classes. As on a phone, a method of a released instance throws. */
function createNativeClass(methodNames, properties) {
    class NativeClass extends SharedObject {
        release() {
            this.isReleased = true;
        }
    }
    for (const name of methodNames) {
        NativeClass.prototype[name] = function callMethod() {
            if (this.isReleased) throw new Error(`${name}() was called on a released object.`);
            return {};
        };
    }
    Object.assign(NativeClass.prototype, properties);
    return NativeClass;
}

function extendNativeModule(name, members) {
    globalThis.expo.modules[name] = { ...requireNativeModule(name), ...members };
}

const grantPermission = async () => ({ status: 'granted', granted: true });

extendNativeModule('ExpoAudio', {
    AudioPlayer: createNativeClass(['play', 'pause', 'replace', 'seekTo'], {
        currentStatus: { playing: false, currentTime: 0, duration: 0 },
    }),
    AudioRecorder: createNativeClass(['prepareToRecordAsync', 'record', 'stop', 'getStatus']),
    requestRecordingPermissionsAsync: grantPermission,
});
extendNativeModule('ExpoVideo', { VideoPlayer: createNativeClass(['play', 'pause']) });
extendNativeModule('ExpoNetwork', { getNetworkStateAsync: async () => ({ isConnected: true }) });
// These functions of expo-location's mock resolve with nothing.
Object.assign(require('expo-location/mocks/ExpoLocation'), {
    getForegroundPermissionsAsync: grantPermission,
    requestForegroundPermissionsAsync: grantPermission,
    getCurrentPositionAsync: async () => ({
        coords: { latitude: 51.5, longitude: 0, accuracy: 5 },
    }),
});

// The date picker's own mocks cover only what its dialogs resolve with.
for (const name of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
    NativeModules[`RNC${name}Picker`] = { open: jest.fn(() => new Promise(noop)) };
}

globalThis.HermesInternal = { enablePromiseRejectionTracker() {} };
