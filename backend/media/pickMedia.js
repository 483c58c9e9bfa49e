/** Opens the camera or the gallery. Resolves with no assets when the member cancels. */
import {
    launchCameraAsync,
    launchImageLibraryAsync,
    requestCameraPermissionsAsync,
} from 'expo-image-picker';
import UserError from '../../functions/domain/UserError.js';
import toPickedAsset from './toPickedAsset.js';

const LAUNCH_FAILURE_MESSAGES = {
    camera: "The camera couldn't be opened. Choose from your gallery instead.",
    gallery: "That file isn't a photo or video that Liftfolk can open.",
};

async function requireCameraPermission() {
    const { granted } = await requestCameraPermissionsAsync();
    if (granted) return;
    throw new UserError(
        'Liftfolk needs the camera to take photos and videos. Allow it in Settings, or choose from your gallery.',
        { code: 'permission-denied' },
    );
}

/**
 * @param source 'camera' or 'gallery'. The system gallery needs no permission.
 * @returns `[{ uri, kind, width, height, mimeType }]`, with a photo's upright size.
 */
export default async function pickMedia({ source, kinds = ['image'], maxCount = 1 }) {
    if (source === 'camera') await requireCameraPermission();

    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const { canceled, assets } = await launchPicker({
        mediaTypes: kinds.map((kind) => `${kind}s`),
        allowsMultipleSelection: source === 'gallery' && maxCount > 1,
        selectionLimit: maxCount,
        orderedSelection: true,
        // Without this, iOS cannot open a video that is stored only in iCloud.
        shouldDownloadFromNetwork: true,
    }).catch((cause) => {
        throw new UserError(LAUNCH_FAILURE_MESSAGES[source], { cause });
    });

    if (canceled) return [];
    if (assets.length > maxCount) throw new UserError(`Choose up to ${maxCount} photos.`);
    return assets.map((picked) => toPickedAsset(picked, kinds));
}
