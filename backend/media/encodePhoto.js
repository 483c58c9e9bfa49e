/** Encodes a photo as WebP within a byte limit, lowering its quality first and then its size. */
import { SaveFormat } from 'expo-image-manipulator';
import { limitPixelCount } from '../../functions/domain/crop.js';
import renderImage from './renderImage.js';

const QUALITIES = [0.8, 0.6];
const BYTES_PER_BASE64_CHARACTER = 3 / 4;
// Bytes fall more slowly than the pixel count, so each retry aims below the limit.
const SHRINK_MARGIN = 0.85;

async function saveAtBestQuality(image, maxBytes) {
    let file;
    for (const compress of QUALITIES) {
        const options = { format: SaveFormat.WEBP, compress, base64: true };
        const { uri, width, height, base64 } = await image.saveAsync(options);
        file = { uri, width, height, byteLength: base64.length * BYTES_PER_BASE64_CHARACTER };
        if (file.byteLength <= maxBytes) break;
    }
    return file;
}

/** @param source `{ uri, width, height }`. `rect` is an optional crop in pixels. */
export default async function encodePhoto(source, { rect, maxPixelCount, maxBytes }) {
    const size = limitPixelCount(rect ?? source, maxPixelCount);
    const { byteLength, ...file } = await renderImage(source.uri, { rect, size }, (image) =>
        saveAtBestQuality(image, maxBytes),
    );
    if (byteLength <= maxBytes) return file;

    const pixelCount = size.width * size.height * (maxBytes / byteLength) * SHRINK_MARGIN;
    return encodePhoto(source, { rect, maxPixelCount: pixelCount, maxBytes });
}
