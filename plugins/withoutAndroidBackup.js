/**
 * Expo config plugin that excludes all app data from Android's cloud backup and device transfer.
 * From Android 12, `allowBackup: false` alone no longer stops a device-to-device transfer.
 */
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import configPlugins from 'expo/config-plugins.js';

const { AndroidConfig, withAndroidManifest, withDangerousMod, withPlugins } = configPlugins;

const RESOURCE_NAME = 'data_extraction_rules';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const EXCLUSIONS = STORAGE_DOMAINS.map((domain) => `<exclude domain="${domain}" path="." />`).join(
    '',
);
const RULES_XML = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
    <cloud-backup>${EXCLUSIONS}</cloud-backup>
    <device-transfer>${EXCLUSIONS}</device-transfer>
</data-extraction-rules>
`;

async function writeRules(config) {
    const directory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
    await mkdir(directory, { recursive: true });
    await writeFile(path.join(directory, `${RESOURCE_NAME}.xml`), RULES_XML);
    return config;
}

function referenceRules(config) {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    application.$['android:fullBackupContent'] = 'false';
    return config;
}

export default function withoutAndroidBackup(config) {
    return withPlugins(config, [
        [withDangerousMod, ['android', writeRules]],
        [withAndroidManifest, referenceRules],
    ]);
}
