import { ImageManipulator } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import renderImage from '../../backend/media/renderImage.js';

jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() } }));

afterEach(() => jest.restoreAllMocks());

test.each([
    ['android', [4320, 2160, 1080]],
    ['ios', [1080]],
])('%s shrinks a 50-megapixel photo through the widths %j', async (platform, expectedWidths) => {
    jest.replaceProperty(Platform, 'OS', platform);
    const release = jest.fn();
    const resize = jest.fn();
    const renderAsync = async () => ({ release });
    ImageManipulator.manipulate.mockReturnValue({ crop: jest.fn(), resize, renderAsync, release });
    const rect = { originX: 0, originY: 0, width: 6120, height: 7650 };

    await renderImage(
        'file:///photo.jpg',
        { rect, size: { width: 1080, height: 1350 } },
        jest.fn(),
    );

    expect(resize.mock.calls.map(([size]) => size.width)).toEqual(expectedWidths);
});
