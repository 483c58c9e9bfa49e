/** Makes the two files that are uploaded for a picked photo: upright, cropped, without EXIF. */
import { createCrop, FULL_CROP, toPixelRect } from '../../functions/domain/crop.js';
import { MAX_PHOTO_BYTES, MAX_THUMBNAIL_BYTES } from '../../functions/domain/mediaLimits.js';
import encodePhoto from './encodePhoto.js';

const PHOTO_LIMITS = { maxPixelCount: 1080 * 1350, maxBytes: MAX_PHOTO_BYTES };
const THUMBNAIL_LIMITS = { maxPixelCount: 360 * 450, maxBytes: MAX_THUMBNAIL_BYTES };

/**
 * @param asset `{ uri, width, height }` from pickMedia.
 * @param options A `crop`, or an `aspectRatio` for a centered one. By default nothing is cropped.
 * @returns `{ uri, thumbnailUri, kind, width, height }`
 */
export default async function preparePhoto(
    asset,
    { aspectRatio, crop = aspectRatio ? createCrop(asset, aspectRatio) : FULL_CROP } = {},
) {
    const photo = await encodePhoto(asset.uri, toPixelRect(crop, asset), PHOTO_LIMITS);
    const thumbnail = await encodePhoto(photo.uri, toPixelRect(FULL_CROP, photo), THUMBNAIL_LIMITS);
    return { ...photo, kind: 'image', thumbnailUri: thumbnail.uri };
}
