/** Opens the camera or the gallery. Resolves with no assets when the member cancels. */
import {
    launchCameraAsync,
    launchImageLibraryAsync,
    requestCameraPermissionsAsync,
} from 'expo-image-picker';
import UserError from '../../functions/domain/UserError.js';
import validatePickedPhoto from './validatePickedPhoto.js';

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

function toAsset(picked, kinds) {
    const kind = picked.type === 'video' ? 'video' : 'image';
    if (!kinds.includes(kind)) {
        throw new UserError(
            kind === 'video'
                ? "That's a video. Choose a photo."
                : "That's a photo. Choose a video.",
        );
    }
    if (kind === 'image') validatePickedPhoto(picked);
    const { uri, width, height, mimeType } = picked;
    return { uri, kind, width, height, mimeType };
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
    }).catch((cause) => {
        throw new UserError(LAUNCH_FAILURE_MESSAGES[source], { cause });
    });

    if (canceled) return [];
    if (assets.length > maxCount) throw new UserError(`Choose up to ${maxCount} photos.`);
    return assets.map((picked) => toAsset(picked, kinds));
}
