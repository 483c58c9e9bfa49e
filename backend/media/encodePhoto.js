/** Encodes a photo within a byte limit, lowering its quality first and then its size. */
import { FULL_CROP, limitPixelCount, toPixelRect } from '../../functions/domain/crop.js';
import renderImage from './renderImage.js';
import savePhoto from './savePhoto.js';

const QUALITIES = [0.8, 0.6];
const BYTES_PER_BASE64_CHARACTER = 3 / 4;
// Bytes fall more slowly than the pixel count, so each retry aims below the limit.
const SHRINK_MARGIN = 0.85;

async function saveAtBestQuality(image, maxBytes) {
    let file;
    for (const compress of QUALITIES) {
        const { uri, width, height, base64 } = await savePhoto(image, { compress, base64: true });
        file = { uri, width, height, byteLength: base64.length * BYTES_PER_BASE64_CHARACTER };
        if (file.byteLength <= maxBytes) break;
    }
    return file;
}

/**
 * @param source A URI or a bitmap.
 * @param rect The part of `source` to encode, in pixels.
 */
export default function encodePhoto(source, rect, { maxPixelCount, maxBytes }) {
    const size = limitPixelCount(rect, maxPixelCount);
    return renderImage(source, { rect, size }, async (image) => {
        const { byteLength, ...file } = await saveAtBestQuality(image, maxBytes);
        if (byteLength <= maxBytes) return file;

        const pixelCount = size.width * size.height * (maxBytes / byteLength) * SHRINK_MARGIN;
        return encodePhoto(image, toPixelRect(FULL_CROP, file), {
            maxPixelCount: pixelCount,
            maxBytes,
        });
    });
}
