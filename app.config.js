/** Expo configuration: identity, icons and the native permissions that the app uses. */
import { colors } from './frontend/theme.js';

const APP_ID = 'app.liftfolk';
const MICROPHONE_PERMISSION = 'Liftfolk uses the microphone for your videos and voice notes.';
const HEALTH_CONNECT_MIN_SDK = 26;
const HEALTH_CONNECT_PERMISSIONS = [
    'android.permission.health.READ_EXERCISE',
    'android.permission.health.READ_HYDRATION',
    'android.permission.health.READ_NUTRITION',
    'android.permission.health.READ_RESTING_HEART_RATE',
    'android.permission.health.READ_SLEEP',
    'android.permission.health.READ_STEPS',
    'android.permission.health.READ_TOTAL_CALORIES_BURNED',
    'android.permission.health.READ_WEIGHT',
];

export default {
    name: 'Liftfolk',
    slug: 'liftfolk',
    scheme: 'liftfolk',
    version: '1.0.0',
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    platforms: ['ios', 'android', 'web'],
    icon: './assets/icon.png',
    ios: {
        bundleIdentifier: APP_ID,
        config: { usesNonExemptEncryption: false },
        infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
    },
    android: {
        package: APP_ID,
        allowBackup: false,
        permissions: HEALTH_CONNECT_PERMISSIONS,
        blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
        adaptiveIcon: {
            foregroundImage: './assets/adaptive-icon.png',
            monochromeImage: './assets/adaptive-icon.png',
            backgroundColor: colors.action,
        },
    },
    web: { output: 'single', favicon: './assets/favicon.png' },
    plugins: [
        'expo-font',
        'expo-image',
        '@react-native-community/datetimepicker',
        [
            'expo-image-picker',
            {
                photosPermission: 'Liftfolk opens the photos and videos that you choose to share.',
                cameraPermission: 'Liftfolk uses the camera for your posts, reels and stories.',
                microphonePermission: MICROPHONE_PERMISSION,
            },
        ],
        [
            'expo-location',
            {
                locationWhenInUsePermission:
                    'Liftfolk uses your location to check you in at your gym and find lifters nearby.',
                locationAlwaysPermission: false,
                locationAlwaysAndWhenInUsePermission: false,
                motionUsagePermission: false,
            },
        ],
        [
            'expo-audio',
            { microphonePermission: MICROPHONE_PERMISSION, enableBackgroundPlayback: false },
        ],
        'expo-video',
        [
            'expo-splash-screen',
            { image: './assets/splash.png', imageWidth: 120, backgroundColor: colors.background },
        ],
        [
            '@kingstinct/react-native-healthkit',
            {
                NSHealthShareUsageDescription:
                    'Liftfolk shows your steps, calories, sleep, heart rate, workouts, weight and water in your private Tracker. They never leave this phone.',
                // Never shown, but the App Store refuses a build that links HealthKit without it.
                NSHealthUpdateUsageDescription:
                    'Liftfolk only reads from Apple Health. It never adds or changes anything there.',
                background: false,
            },
        ],
        './plugins/withHealthPrivacyLink.js',
        ['expo-build-properties', { android: { minSdkVersion: HEALTH_CONNECT_MIN_SDK } }],
        './plugins/withoutAndroidBackup.js',
    ],
};
