/** Crop geometry. A crop is `{ x, y, width, height }` in fractions of the upright source. */
import { clamp } from 'es-toolkit/math';

export const CARD_ASPECT_RATIO = 4 / 5;
export const FULL_SCREEN_ASPECT_RATIO = 9 / 16;
export const MAX_ZOOM = 5;
export const FULL_CROP = { x: 0, y: 0, width: 1, height: 1 };

/** Returns the largest centered crop of `source` whose shape is `aspectRatio` (width / height). */
export function createCrop(source, aspectRatio) {
    const sourceRatio = source.width / source.height;
    const width = Math.min(1, aspectRatio / sourceRatio);
    const height = Math.min(1, sourceRatio / aspectRatio);
    return { x: (1 - width) / 2, y: (1 - height) / 2, width, height };
}

export function getZoom(crop) {
    return 1 / Math.max(crop.width, crop.height);
}

/** Moves the picture under the frame. `deltaX` and `deltaY` are fractions of the frame. */
export function panCrop(crop, deltaX, deltaY) {
    return {
        ...crop,
        x: clamp(crop.x - deltaX * crop.width, 0, 1 - crop.width),
        y: clamp(crop.y - deltaY * crop.height, 0, 1 - crop.height),
    };
}

/** Multiplies the zoom by `factor` around `focus`, a point in fractions of the frame. */
export function zoomCrop(crop, factor, focus = { x: 0.5, y: 0.5 }) {
    const zoom = getZoom(crop);
    const sizeFactor = zoom / clamp(zoom * factor, 1, MAX_ZOOM);
    const width = Math.min(1, crop.width * sizeFactor);
    const height = Math.min(1, crop.height * sizeFactor);
    const x = clamp(crop.x + focus.x * (crop.width - width), 0, 1 - width);
    const y = clamp(crop.y + focus.y * (crop.height - height), 0, 1 - height);
    return { x, y, width, height };
}

/** Converts a crop to a non-empty rectangle of whole pixels inside `source`. */
export function toPixelRect(crop, source) {
    const width = clamp(Math.round(crop.width * source.width), 1, source.width);
    const height = clamp(Math.round(crop.height * source.height), 1, source.height);
    return {
        originX: Math.min(Math.round(crop.x * source.width), source.width - width),
        originY: Math.min(Math.round(crop.y * source.height), source.height - height),
        width,
        height,
    };
}

/** Scales `size` so that it covers `bounds`, or with `fit` 'contain' so that it fits inside. */
export function fitSize(size, bounds, fit) {
    const chooseScale = fit === 'cover' ? Math.max : Math.min;
    const scale = chooseScale(bounds.width / size.width, bounds.height / size.height);
    return { width: size.width * scale, height: size.height * scale };
}

/** Scales `size` down, in whole pixels, to about `maxPixelCount` pixels. It never scales up. */
export function limitPixelCount({ width, height }, maxPixelCount) {
    const scale = Math.min(1, Math.sqrt(maxPixelCount / (width * height)));
    return {
        width: Math.max(1, Math.round(width * scale)),
        height: Math.max(1, Math.round(height * scale)),
    };
}
