/** Generates photos for a file chooser, and reads the colors of pictures. */
import { minBy, sum } from 'es-toolkit';
import sharp from 'sharp';

const NAMED_COLORS = {
    red: [255, 0, 0],
    lime: [0, 255, 0],
    blue: [0, 0, 255],
    yellow: [255, 255, 0],
    white: [255, 255, 255],
    gray: [170, 170, 170],
    black: [0, 0, 0],
};

/** Top left, top right, bottom left, bottom right. */
export const QUADRANT_COLORS = ['red', 'lime', 'blue', 'yellow'];

// For each EXIF orientation, the upright quadrant that each stored quadrant holds.
const STORED_QUADRANTS = {
    1: [0, 1, 2, 3],
    2: [1, 0, 3, 2],
    3: [3, 2, 1, 0],
    4: [2, 3, 0, 1],
    5: [0, 2, 1, 3],
    6: [1, 3, 0, 2],
    7: [3, 1, 2, 0],
    8: [2, 0, 3, 1],
};
const GPS_EXIF = {
    IFD3: {
        GPSLatitudeRef: 'N',
        GPSLatitude: '10/1 30/1 0/1',
        GPSLongitudeRef: 'W',
        GPSLongitude: '30/1 30/1 0/1',
    },
};

async function toPickedFile(image, format) {
    return {
        name: `photo.${format}`,
        mimeType: `image/${format}`,
        buffer: await image.toFormat(format).toBuffer(),
    };
}

/** A 4:5 JPEG with a GPS position that shows QUADRANT_COLORS once its orientation is applied. */
export function generateQuadrantPhoto(orientation = 1) {
    const pixels = STORED_QUADRANTS[orientation].flatMap(
        (index) => NAMED_COLORS[QUADRANT_COLORS[index]],
    );
    const [width, height] = orientation <= 4 ? [160, 200] : [200, 160];
    const image = sharp(Buffer.from(pixels), { raw: { width: 2, height: 2, channels: 3 } })
        .resize(width, height, { fit: 'fill', kernel: 'nearest' })
        .withMetadata({ orientation })
        .withExifMerge(GPS_EXIF);
    return toPickedFile(image, 'jpeg');
}

export function generateTransparentPhoto() {
    return toPickedFile(
        sharp({ create: { width: 160, height: 200, channels: 4, background: 'transparent' } }),
        'png',
    );
}

/** Gaussian noise, which compresses worse than any real photo when `sigma` is high. */
export function generateNoisyPhoto({ width, height, sigma }) {
    const noise = { type: 'gaussian', mean: 128, sigma };
    return toPickedFile(sharp({ create: { width, height, channels: 3, noise } }), 'jpeg');
}

/** Names the color at the center of each quadrant, ignoring any EXIF orientation. */
export async function readQuadrantColors(bytes) {
    const { data, info } = await sharp(bytes)
        .removeAlpha()
        .raw()
        .toBuffer({ resolveWithObject: true });
    const centers = [0.25, 0.75].flatMap((y) => [0.25, 0.75].map((x) => ({ x, y })));
    return centers.map(({ x, y }) => {
        const offset = 3 * (Math.floor(y * info.height) * info.width + Math.floor(x * info.width));
        const getDistance = (name) =>
            sum(
                NAMED_COLORS[name].map((value, channel) =>
                    Math.abs(value - data[offset + channel]),
                ),
            );
        return minBy(Object.keys(NAMED_COLORS), getDistance);
    });
}
