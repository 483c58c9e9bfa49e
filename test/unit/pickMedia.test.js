import {
    launchCameraAsync,
    launchImageLibraryAsync,
    requestCameraPermissionsAsync,
} from 'expo-image-picker';
import pickMedia from '../../backend/media/pickMedia.js';

jest.mock('expo-image-picker');

const PHOTO = { uri: 'file:///photo.jpg', width: 16_320, height: 12_240, mimeType: 'image/jpeg' };

function pickFromGallery(...assetChanges) {
    const assets = assetChanges.map((changes) => ({
        ...PHOTO,
        type: 'image',
        fileSize: 80e6,
        ...changes,
    }));
    launchImageLibraryAsync.mockResolvedValue({ canceled: assets.length === 0, assets });
    return pickMedia({ source: 'gallery', maxCount: 2 });
}

test('a denied camera permission is explained, and the camera stays closed', async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    await expect(pickMedia({ source: 'camera' })).rejects.toMatchObject({
        code: 'permission-denied',
        message: expect.stringContaining('Settings'),
    });
    expect(launchCameraAsync).not.toHaveBeenCalled();
});

test('cancelling gives no assets', async () => {
    expect(await pickFromGallery()).toEqual([]);
});

test('a 200-megapixel phone photo is accepted', async () => {
    expect(await pickFromGallery({})).toEqual([{ ...PHOTO, kind: 'image' }]);
});

test.each([
    ['too many bytes', { fileSize: 120e6 + 1 }, '120 MB'],
    ['too many pixels', { width: 20_000 }, '210 megapixel'],
    ['an undecodable HEIC', { width: 0, height: 0, mimeType: 'image/heic' }, 'HEIC'],
    ['an undecodable JPEG', { width: -1, height: -1 }, 'damaged'],
    ['a video', { type: 'video' }, 'Choose a photo'],
])('a pick with %s is refused with the cause', async (_, changes, message) => {
    await expect(pickFromGallery(changes)).rejects.toThrow(message);
});

test('more photos than the limit are refused', async () => {
    await expect(pickFromGallery({}, {}, {})).rejects.toThrow('up to 2 photos');
});
