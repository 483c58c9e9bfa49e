/**
 * Expo config plugin that makes the privacy link in Health Connect open the Privacy screen.
 * Health Connect sends an intent without a URL, so a small activity forwards it as a deep link.
 * It replaces the plugin of react-native-health-connect, which sends that intent to the first screen.
 */
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import configPlugins from 'expo/config-plugins.js';

const { AndroidConfig, withAndroidManifest, withDangerousMod, withPlugins } = configPlugins;

const ACTIVITY_NAME = 'HealthPrivacyActivity';

const createNamedElements = (name) => [{ $: { 'android:name': name } }];

/** Receives the link up to Android 13. */
const ACTIVITY = {
    $: {
        'android:name': `.${ACTIVITY_NAME}`,
        'android:exported': 'true',
        'android:theme': '@android:style/Theme.NoDisplay',
    },
    'intent-filter': [
        { action: createNamedElements('androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE') },
    ],
};

/** Receives the link from Android 14. */
const ACTIVITY_ALIAS = {
    $: {
        'android:name': '.ViewPermissionUsageActivity',
        'android:exported': 'true',
        'android:targetActivity': `.${ACTIVITY_NAME}`,
        'android:permission': 'android.permission.START_VIEW_PERMISSION_USAGE',
    },
    'intent-filter': [
        {
            action: createNamedElements('android.intent.action.VIEW_PERMISSION_USAGE'),
            category: createNamedElements('android.intent.category.HEALTH_PERMISSIONS'),
        },
    ],
};

function buildActivitySource({ android, scheme }) {
    return `package ${android.package}

import android.app.Activity
import android.content.Intent
import android.net.Uri
import android.os.Bundle

class ${ACTIVITY_NAME} : Activity() {
    override fun onCreate(savedInstanceState: Bundle?) {
        super.onCreate(savedInstanceState)
        startActivity(Intent(Intent.ACTION_VIEW, Uri.parse("${scheme}://privacy")).setPackage(packageName))
        finish()
    }
}
`;
}

async function writeActivity(config) {
    const mainActivity = await AndroidConfig.Paths.getMainActivityAsync(
        config.modRequest.projectRoot,
    );
    const filePath = path.join(path.dirname(mainActivity.path), `${ACTIVITY_NAME}.kt`);
    await writeFile(filePath, buildActivitySource(config));
    return config;
}

/** A second prebuild runs on the manifest that the first one wrote. */
function replaceElement(elements = [], element) {
    const name = element.$['android:name'];
    return [...elements.filter(({ $ }) => $['android:name'] !== name), element];
}

function declareActivity(config) {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
    application.activity = replaceElement(application.activity, ACTIVITY);
    application['activity-alias'] = replaceElement(application['activity-alias'], ACTIVITY_ALIAS);
    return config;
}

export default function withHealthPrivacyLink(config) {
    return withPlugins(config, [
        [withDangerousMod, ['android', writeActivity]],
        [withAndroidManifest, declareActivity],
    ]);
}
