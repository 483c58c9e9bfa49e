/** Decodes a photo upright, crops and resizes it, and lends the bitmap to `saveImage`. */
import { ImageManipulator } from 'expo-image-manipulator';
import UserError from '../../functions/domain/UserError.js';
import { UNREADABLE_PHOTO_MESSAGE } from './validatePickedPhoto.js';

/** Files saved from the bitmap have no EXIF data, and so no location. */
export default async function renderImage(uri, { rect, size }, saveImage) {
    const context = ImageManipulator.manipulate(uri);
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
