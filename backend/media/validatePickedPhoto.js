/** Throws a UserError that names the cause if a picked photo is too large or unreadable. */
import {
    MAX_SOURCE_PHOTO_MEGABYTES,
    MAX_SOURCE_PHOTO_MEGAPIXELS,
} from '../../functions/domain/mediaLimits.js';
import UserError from '../../functions/domain/UserError.js';

export const UNREADABLE_PHOTO_MESSAGE =
    "That photo is damaged or in a format Liftfolk can't read. Choose a JPEG, PNG or WebP.";

export default function validatePickedPhoto({ width, height, fileSize, mimeType }) {
    if (fileSize > MAX_SOURCE_PHOTO_MEGABYTES * 1e6) {
        throw new UserError(`That photo is over the ${MAX_SOURCE_PHOTO_MEGABYTES} MB limit.`);
    }
    if (width * height > MAX_SOURCE_PHOTO_MEGAPIXELS * 1e6) {
        throw new UserError(
            `That photo is over the ${MAX_SOURCE_PHOTO_MEGAPIXELS} megapixel limit.`,
        );
    }
    // The picker reports no size for a file that the platform cannot decode.
    if (width > 0 && height > 0) return;
    throw new UserError(
        /hei[cf]/.test(mimeType)
            ? "HEIC photos can't be opened on this device. Choose a JPEG, PNG or WebP."
            : UNREADABLE_PHOTO_MESSAGE,
    );
}
