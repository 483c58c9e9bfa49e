import { range, sortBy, uniq } from 'es-toolkit';
import fc from 'fast-check';
import {
    createTrim,
    getTrimDuration,
    getTrimError,
    limitTrim,
    MIN_TRIM_SEC,
    moveTrimEnd,
    moveTrimStart,
    shiftTrim,
    stepTrimStart,
} from '../../functions/domain/videoTrim.js';

const SEEDED = { seed: 60 };
const TOLERANCE_SEC = 1e-5;

const createVideo = (durationSec) => ({
    durationSec,
    keyFrameTimesSec: range(0, Math.ceil(durationSec), 2),
});

const videos = fc
    .tuple(fc.integer({ min: 100, max: 1_800_000 }), fc.array(fc.nat(999), { maxLength: 40 }))
    .map(([durationMs, permilles]) => {
        const durationSec = durationMs / 1000;
        const ordered = sortBy(uniq([0, ...permilles]), [Number]);
        return {
            durationSec,
            keyFrameTimesSec: ordered.map((value) => (value * durationSec) / 1000),
        };
    });
const targetTimes = fc.double({ min: -100, max: 2000, noNaN: true });
const edits = fc.tuple(
    fc.constantFrom(moveTrimStart, moveTrimEnd, shiftTrim, limitTrim),
    fc.integer({ min: -20, max: 120 }),
);

/** A video and a trim of it that a member could reach by dragging. */
const editedTrims = fc.tuple(videos, fc.array(edits)).map(([video, editList]) => ({
    video,
    trim: editList.reduce(
        (trim, [edit, percent]) => edit(trim, (percent * video.durationSec) / 100, video),
        createTrim(video),
    ),
}));

const checkProperty = (...propertyArguments) =>
    fc.assert(fc.property(...propertyArguments), SEEDED);

test('a 75 s video starts untrimmed and cannot be published', () => {
    expect(getTrimError(createTrim(createVideo(75)))).toBe('Trim the video to 60 seconds or less.');
});

test('exactly 60 s can be published', () => {
    expect(getTrimError({ startSec: 4.1, endSec: 64.1 })).toBeNull();
});

test('a recording that overran the limit by a few frames starts at 60 s', () => {
    expect(createTrim(createVideo(60.2))).toEqual({ startSec: 0, endSec: 60 });
});

test.each([
    [4, 1, 6],
    [4, -1, 2],
    [0, -1, 0],
    [8, 1, 8],
])('a start of %d s stepped by %d is %d s', (startSec, direction, expectedSec) => {
    const stepped = stepTrimStart({ startSec, endSec: 10 }, direction, createVideo(20));
    expect(stepped).toEqual({ startSec: expectedSec, endSec: 10 });
});

test('a trim always starts on a key frame', () => {
    checkProperty(editedTrims, ({ video, trim }) => {
        expect(video.keyFrameTimesSec).toContain(trim.startSec);
    });
});

test('a trim never ends after the video', () => {
    checkProperty(editedTrims, ({ video, trim }) => {
        expect(trim.endSec).toBeLessThanOrEqual(video.durationSec);
    });
});

test('a trim keeps at least a second, or the whole of a shorter video', () => {
    checkProperty(editedTrims, ({ video, trim }) => {
        const minimumSec = Math.min(MIN_TRIM_SEC, video.durationSec);
        expect(getTrimDuration(trim)).toBeGreaterThan(minimumSec - TOLERANCE_SEC);
    });
});

test('shifting keeps the duration', () => {
    checkProperty(editedTrims, targetTimes, ({ video, trim }, targetSec) => {
        expect(getTrimDuration(shiftTrim(trim, targetSec, video))).toBeCloseTo(
            getTrimDuration(trim),
            4,
        );
    });
});

test('a limited trim can be published wherever it is shifted', () => {
    checkProperty(editedTrims, targetTimes, ({ video, trim }, targetSec) => {
        expect(getTrimError(shiftTrim(limitTrim(trim), targetSec, video))).toBeNull();
    });
});
