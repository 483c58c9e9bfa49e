/** Decodes a photo upright, crops and resizes it, calls `saveImage(bitmap)`, then frees it. */
import { ImageManipulator } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import UserError from '../../functions/domain/UserError.js';
import { UNREADABLE_PHOTO_MESSAGE } from './validatePickedPhoto.js';

const SAVE_FAILURE_MESSAGE =
    "That photo couldn't be saved on this device. Free some space and try again.";

/** Android resizes in one bilinear pass, which aliases below half size, so it halves in steps. */
function addResizeSteps(context, size, sourceWidth) {
    if (Platform.OS === 'android' && sourceWidth > 2 * size.width) {
        addResizeSteps(context, { width: 2 * size.width, height: 2 * size.height }, sourceWidth);
    }
    context.resize(size);
}

/** Files saved from the bitmap have no EXIF data, and so no location. */
export default async function renderImage(source, { rect, size }, saveImage) {
    const context = ImageManipulator.manipulate(source);
    let image;
    try {
        if (rect) context.crop(rect);
        addResizeSteps(context, size, (rect ?? size).width);
        image = await context.renderAsync();
        return await saveImage(image);
    } catch (cause) {
        const message = image ? SAVE_FAILURE_MESSAGE : UNREADABLE_PHOTO_MESSAGE;
        throw new UserError(message, { cause });
    } finally {
        image?.release();
        context.release();
    }
}
