/** Saves a bitmap as WebP, or as JPEG in a browser that has no WebP encoder, such as Safari. */
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';

/** JPEG turns transparent pixels black, so they are filled first. `extent` exists only on web. */
async function saveOpaqueJpeg(image, options) {
    const opaqueImage = await ImageManipulator.manipulate(image)
        .extent({ width: image.width, height: image.height, backgroundColor: 'white' })
        .renderAsync();
    return opaqueImage.saveAsync({ ...options, format: SaveFormat.JPEG });
}

export default async function savePhoto(image, options) {
    try {
        return await image.saveAsync({ ...options, format: SaveFormat.WEBP });
    } catch (error) {
        if (Platform.OS !== 'web') throw error;
        return saveOpaqueJpeg(image, options);
    }
}
