/** Expo configuration: identity, icons and the native permissions that the app uses. */
const APP_ID = 'app.liftfolk';
const MICROPHONE_PERMISSION = 'Liftfolk uses the microphone for your videos and voice notes.';

export default {
    name: 'Liftfolk',
    slug: 'liftfolk',
    scheme: 'liftfolk',
    version: '1.0.0',
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    platforms: ['ios', 'android', 'web'],
    ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
    android: { package: APP_ID, allowBackup: false },
    web: { output: 'single' },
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
    ],
};
