/** Decodes a photo upright, crops and resizes it, calls `saveImage(bitmap)`, then frees it. */
import { ImageManipulator } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import UserError from '../../functions/domain/UserError.js';
import { UNREADABLE_PHOTO_MESSAGE } from './validatePickedPhoto.js';

// A browser saves to memory, and fails only when it has no WebP encoder.
const SAVE_FAILURE_MESSAGE = Platform.select({
    web: "This browser can't save photos as WebP. Use the phone app, Chrome or Firefox.",
    default: "That photo couldn't be saved on this device. Free some space and try again.",
});

/** Files saved from the bitmap have no EXIF data, and so no location. */
export default async function renderImage(source, { rect, size }, saveImage) {
    const context = ImageManipulator.manipulate(source);
    let image;
    try {
        if (rect) context.crop(rect);
        image = await context.resize(size).renderAsync();
        return await saveImage(image);
    } catch (cause) {
        const message = image ? SAVE_FAILURE_MESSAGE : UNREADABLE_PHOTO_MESSAGE;
        throw new UserError(message, { cause });
    } finally {
        image?.release();
        context.release();
    }
}
