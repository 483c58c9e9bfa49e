/**
 * Turns picked assets into draft items. Each keeps its source file, which is what gets published,
 * and two small upright stills for the Editor to draw.
 */
import { SaveFormat } from 'expo-image-manipulator';
import uuid from 'react-native-uuid';
import { limitPixelCount } from '../../functions/domain/crop.js';
import { EMPTY_RECIPE } from '../../functions/domain/recipeSchemas.js';
import UserError from '../../functions/domain/UserError.js';
import { createTrim } from '../../functions/domain/videoTrim.js';
import localFiles from '../device/localFiles.js';
import renderImage from '../media/renderImage.js';
import captureFrames from '../video/captureFrames.js';
import probeVideo from '../video/probeVideo.js';
import { removeItemFiles, resolveItemUris } from './draftStorage.js';

const STILL_PIXEL_COUNT = 1600 * 1200;
const THUMBNAIL_PIXEL_COUNT = 400 * 300;
const STILL_QUALITY = 0.9;
const OPAQUE_MIME_TYPE = /jpeg|hei[cf]/;

async function inspectPhoto({ uri, width, height, mimeType }) {
    // JPEG is the fastest to encode, but it would turn transparent pixels black.
    const format = OPAQUE_MIME_TYPE.test(mimeType) ? SaveFormat.JPEG : SaveFormat.PNG;
    const renderStill = (sourceUri, pixelCount) =>
        renderImage(sourceUri, { size: limitPixelCount({ width, height }, pixelCount) }, (image) =>
            image.saveAsync({ format, compress: STILL_QUALITY }),
        );
    const still = await renderStill(uri, STILL_PIXEL_COUNT);
    const thumbnail = await renderStill(still.uri, THUMBNAIL_PIXEL_COUNT);
    return { width, height, uris: { source: uri, still: still.uri, thumbnail: thumbnail.uri } };
}

async function inspectVideo({ uri }) {
    const video = await probeVideo(uri);
    const trim = createTrim(video);
    const captureStill = (pixelCount) =>
        captureFrames(uri, [trim.startSec], limitPixelCount(video, pixelCount).width);
    const [still] = await captureStill(STILL_PIXEL_COUNT);
    const [thumbnail] = await captureStill(THUMBNAIL_PIXEL_COUNT);
    return { ...video, trim, isMuted: false, uris: { source: uri, still, thumbnail } };
}

export default async function importAssets(userId, assets) {
    const items = [];
    try {
        // One at a time, because a decoded photo takes tens of megabytes.
        for (const asset of assets) {
            const inspectAsset = asset.kind === 'video' ? inspectVideo : inspectPhoto;
            const { uris, ...fields } = await inspectAsset(asset);
            const files = {};
            items.push({ ...fields, id: uuid.v4(), kind: asset.kind, recipe: EMPTY_RECIPE, files });
            for (const [role, uri] of Object.entries(uris)) {
                if (uri) files[role] = await localFiles.save(userId, uri);
            }
        }
        return await Promise.all(items.map(resolveItemUris));
    } catch (cause) {
        await removeItemFiles(items);
        if (cause instanceof UserError) throw cause;
        throw new UserError("There isn't room on your phone for that file. Free some space.", {
            cause,
        });
    }
}
