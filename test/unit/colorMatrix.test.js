import { clamp, range, sum } from 'es-toolkit';
import { Platform } from 'react-native';
import createColorMatrix from '../../frontend/components/media/createColorMatrix.js';

const HIGH_CONTRAST = { saturation: 0, contrast: 1.45 };

const decodeSrgb = (tone) => (tone <= 0.04045 ? tone / 12.92 : ((tone + 0.055) / 1.055) ** 2.4);
const encodeSrgb = (light) =>
    light <= 0.0031308 ? light * 12.92 : 1.055 * light ** (1 / 2.4) - 0.055;

/** Applies the red row of the platform's matrix to a gray. */
function filterGray(platform, gray) {
    jest.replaceProperty(Platform, 'OS', platform);
    const values = createColorMatrix(HIGH_CONTRAST).split(' ').map(Number);
    return clamp(sum(values.slice(0, 3)) * gray + values[4], 0, 1);
}

afterEach(() => jest.restoreAllMocks());

test('contrast moves a gray away from the middle', () => {
    expect(filterGray('android', 0.3)).toBeCloseTo(0.5 - 0.2 * 1.45);
});

test('iOS, which filters in linear light, shows every gray within 0.08 of Android', () => {
    const differences = range(256).map((level) => {
        const iosTone = encodeSrgb(filterGray('ios', decodeSrgb(level / 255)));
        return Math.abs(iosTone - filterGray('android', level / 255));
    });
    expect(Math.max(...differences)).toBeLessThan(0.08);
});
