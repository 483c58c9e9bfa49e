import fc from 'fast-check';
import {
    CARD_ASPECT_RATIO,
    createCrop,
    fitSize,
    FULL_SCREEN_ASPECT_RATIO,
    getZoom,
    limitPixelCount,
    MAX_ZOOM,
    panCrop,
    toPixelRect,
    zoomCrop,
} from '../../functions/domain/crop.js';

const EPSILON = 1e-9;

const createNumberArbitrary = (min, max) => fc.double({ min, max, noNaN: true });
const pixelLength = fc.integer({ min: 1, max: 20_000 });
const delta = createNumberArbitrary(-2, 2);
const size = fc.record({ width: pixelLength, height: pixelLength });
const point = fc.record({ x: createNumberArbitrary(0, 1), y: createNumberArbitrary(0, 1) });
const gesture = fc.record({
    deltaX: delta,
    deltaY: delta,
    factor: createNumberArbitrary(0.1, 10),
    focus: point,
});

function applyGesture(crop, { deltaX, deltaY, factor, focus }) {
    return panCrop(zoomCrop(crop, factor, focus), deltaX, deltaY);
}

const editedCrop = fc
    .tuple(size, fc.constantFrom(CARD_ASPECT_RATIO, FULL_SCREEN_ASPECT_RATIO), fc.array(gesture))
    .map(([source, aspectRatio, gestures]) => ({
        source,
        aspectRatio,
        crop: gestures.reduce(applyGesture, createCrop(source, aspectRatio)),
    }));

const checkProperty = (...propertyArguments) =>
    fc.assert(fc.property(...propertyArguments), { seed: 1, numRuns: 300 });

test('the default crop of a landscape photo is its centered full height', () => {
    const source = { width: 4000, height: 3000 };
    expect(toPixelRect(createCrop(source, CARD_ASPECT_RATIO), source)).toEqual({
        originX: 800,
        originY: 0,
        width: 2400,
        height: 3000,
    });
});

test('gestures keep the crop inside the source', () => {
    checkProperty(editedCrop, ({ crop }) => {
        expect(Math.min(crop.x, crop.y)).toBeGreaterThanOrEqual(0);
        expect(Math.max(crop.x + crop.width, crop.y + crop.height)).toBeLessThan(1 + EPSILON);
    });
});

test('gestures keep the aspect ratio', () => {
    checkProperty(editedCrop, ({ crop, source, aspectRatio }) => {
        expect((crop.width * source.width) / (crop.height * source.height)).toBeCloseTo(
            aspectRatio,
            6,
        );
    });
});

test('gestures keep the zoom within its limits', () => {
    checkProperty(editedCrop, ({ crop }) => {
        expect(getZoom(crop)).toBeGreaterThanOrEqual(1);
        expect(getZoom(crop)).toBeLessThan(MAX_ZOOM + EPSILON);
    });
});

test('zooming in keeps the point under the fingers still', () => {
    checkProperty(editedCrop, createNumberArbitrary(1, 10), point, ({ crop }, factor, focus) => {
        const zoomed = zoomCrop(crop, factor, focus);
        expect(zoomed.x + focus.x * zoomed.width).toBeCloseTo(crop.x + focus.x * crop.width, 6);
        expect(zoomed.y + focus.y * zoomed.height).toBeCloseTo(crop.y + focus.y * crop.height, 6);
    });
});

test('dragging right by half the frame shows half a frame more of the left', () => {
    expect(panCrop({ x: 0.5, y: 0, width: 0.5, height: 1 }, 0.5, 0).x).toBe(0.25);
});

test('the pixel rectangle is whole, non-empty and inside the source', () => {
    checkProperty(editedCrop, ({ crop, source }) => {
        const rect = toPixelRect(crop, source);
        expect(Object.values(rect).every((value) => Number.isInteger(value) && value >= 0)).toBe(
            true,
        );
        expect(rect.width * rect.height).toBeGreaterThan(0);
        expect(rect.originX + rect.width).toBeLessThanOrEqual(source.width);
        expect(rect.originY + rect.height).toBeLessThanOrEqual(source.height);
    });
});

test.each([
    ['cover', { width: 90, height: 160 }],
    ['contain', { width: 45, height: 80 }],
])('fitSize scales to %s the bounds', (fit, expected) => {
    expect(fitSize({ width: 9, height: 16 }, { width: 90, height: 80 }, fit)).toEqual(expected);
});

test('limitPixelCount scales a large photo down', () => {
    expect(limitPixelCount({ width: 2400, height: 3000 }, 1080 * 1350)).toEqual({
        width: 1080,
        height: 1350,
    });
});

test('limitPixelCount never scales up', () => {
    checkProperty(size, (source) => {
        expect(limitPixelCount(source, 2 * source.width * source.height)).toEqual(source);
    });
});
