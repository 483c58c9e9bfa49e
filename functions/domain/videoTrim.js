/**
 * Edits a trim, `{ startSec, endSec }`, of a video, `{ durationSec, keyFrameTimesSec }`.
 * The file is cut without re-encoding, so `startSec` is always a key frame.
 */
import { minBy } from 'es-toolkit/array';
import { MAX_VIDEO_SEC, VIDEO_TOO_LONG_MESSAGE } from './videoLimits.js';

export const MIN_TRIM_SEC = 1;
const EPSILON_SEC = 1e-6;

/** A camera that is told to stop at the limit records a few frames past it. */
const RECORDING_OVERRUN_SEC = 0.5;

export function getTrimDuration({ startSec, endSec }) {
    return endSec - startSec;
}

/** Returns why the trim cannot be published, or null. */
export function getTrimError(trim) {
    return getTrimDuration(trim) > MAX_VIDEO_SEC + EPSILON_SEC ? VIDEO_TOO_LONG_MESSAGE : null;
}

/** Shortens the trim, from its end, to the longest that can be published. */
export function limitTrim({ startSec, endSec }) {
    return { startSec, endSec: Math.min(endSec, startSec + MAX_VIDEO_SEC) };
}

/** Selects the whole video, so that nothing is cut without the member choosing it. */
export function createTrim({ durationSec, keyFrameTimesSec }) {
    const trim = { startSec: keyFrameTimesSec[0], endSec: durationSec };
    return getTrimDuration(trim) < MAX_VIDEO_SEC + RECORDING_OVERRUN_SEC ? limitTrim(trim) : trim;
}

function findNearestKeyFrame({ keyFrameTimesSec }, targetSec, latestSec) {
    const candidates = keyFrameTimesSec.filter((timeSec) => timeSec <= latestSec + EPSILON_SEC);
    return minBy(candidates, (timeSec) => Math.abs(timeSec - targetSec)) ?? keyFrameTimesSec[0];
}

export function moveTrimStart({ endSec }, targetSec, video) {
    return { startSec: findNearestKeyFrame(video, targetSec, endSec - MIN_TRIM_SEC), endSec };
}

export function moveTrimEnd({ startSec }, targetSec, { durationSec }) {
    const endSec = Math.min(Math.max(targetSec, startSec + MIN_TRIM_SEC), durationSec);
    return { startSec, endSec };
}

/** Moves the start to the previous (`direction` -1) or next (1) key frame. */
export function stepTrimStart(trim, direction, video) {
    const index = video.keyFrameTimesSec.indexOf(trim.startSec);
    return moveTrimStart(trim, video.keyFrameTimesSec[index + direction] ?? trim.startSec, video);
}

/** Moves the whole trim to start near `targetSec`, keeping its duration. */
export function shiftTrim(trim, targetSec, video) {
    const trimDurationSec = getTrimDuration(trim);
    const startSec = findNearestKeyFrame(video, targetSec, video.durationSec - trimDurationSec);
    return { startSec, endSec: Math.min(startSec + trimDurationSec, video.durationSec) };
}
