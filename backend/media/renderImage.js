/** Decodes a photo upright, crops and resizes it, calls `saveImage(bitmap)`, then frees it. */
import { ImageManipulator } from 'expo-image-manipulator';
import UserError from '../../functions/domain/UserError.js';
import { UNREADABLE_PHOTO_MESSAGE } from './validatePickedPhoto.js';

/** Files saved from the bitmap have no EXIF data, and so no location. */
export default async function renderImage(source, { rect, size }, saveImage) {
    const context = ImageManipulator.manipulate(source);
    let image;
    try {
        if (rect) context.crop(rect);
        image = await context.resize(size).renderAsync();
        return await saveImage(image);
    } catch (cause) {
        const message = image
            ? "That photo couldn't be saved on this device. Free some space and try again."
            : UNREADABLE_PHOTO_MESSAGE;
        throw new UserError(message, { cause });
    } finally {
        image?.release();
        context.release();
    }
}
