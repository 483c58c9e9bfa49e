/** Checks the Android manifest and iOS property lists that the config plugins produce. */
import { execFileSync } from 'node:child_process';

const EXPO_CLI = 'node_modules/expo/bin/cli';

let manifest;
let ios;

beforeAll(() => {
    const output = execFileSync(
        process.execPath,
        [EXPO_CLI, 'config', '--type', 'introspect', '--json'],
        {
            env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        },
    );
    const { modResults } = JSON.parse(output)._internal;
    manifest = modResults.android.manifest.manifest;
    ios = modResults.ios;
});

test('Android backups and device transfer are off', () => {
    expect(manifest.application[0].$).toMatchObject({
        'android:allowBackup': 'false',
        'android:fullBackupContent': 'false',
        'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
});

test('iOS leaves AsyncStorage out of backups', () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
});

test('Android asks only for permissions that the app uses', () => {
    const permissions = manifest['uses-permission']
        .filter(({ $ }) => $['tools:node'] !== 'remove')
        .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    expect(permissions.sort()).toEqual([
        'ACCESS_COARSE_LOCATION',
        'ACCESS_FINE_LOCATION',
        'INTERNET',
        'MODIFY_AUDIO_SETTINGS',
        'READ_EXTERNAL_STORAGE',
        'RECORD_AUDIO',
        'VIBRATE',
        'WRITE_EXTERNAL_STORAGE',
        'health.READ_EXERCISE',
        'health.READ_HYDRATION',
        'health.READ_NUTRITION',
        'health.READ_RESTING_HEART_RATE',
        'health.READ_SLEEP',
        'health.READ_STEPS',
        'health.READ_TOTAL_CALORIES_BURNED',
        'health.READ_WEIGHT',
    ]);
});

test.each([
    'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
    'android.intent.action.VIEW_PERMISSION_USAGE',
])('only the activity that opens the Privacy screen receives %s', (actionName) => {
    const [application] = manifest.application;
    const hasAction = ({ action }) => action.some(({ $ }) => $['android:name'] === actionName);
    const receivers = [...application.activity, ...application['activity-alias']]
        .filter((element) => element['intent-filter']?.some(hasAction))
        .map(({ $ }) => $['android:targetActivity'] ?? $['android:name']);
    expect(receivers).toEqual(['.HealthPrivacyActivity']);
});

test('iOS asks only for permissions that the app uses', () => {
    const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(keys.sort()).toEqual([
        'NSCameraUsageDescription',
        'NSHealthShareUsageDescription',
        // The App Store requires this text even of an app that only reads.
        'NSHealthUpdateUsageDescription',
        'NSLocationWhenInUseUsageDescription',
        'NSMicrophoneUsageDescription',
        'NSPhotoLibraryUsageDescription',
    ]);
});

test('iOS has no background mode or background health delivery', () => {
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
    expect(Object.keys(ios.entitlements).sort()).toEqual([
        'aps-environment',
        'com.apple.developer.healthkit',
    ]);
});
