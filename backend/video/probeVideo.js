/** Reads `{ width, height, durationSec, keyFrameTimesSec, hasAudio }` from a picked video file. */
import UserError from '../../functions/domain/UserError.js';
import { NOT_A_VIDEO_MESSAGE } from '../../functions/domain/videoLimits.js';
import loadVideoToolkit from './loadVideoToolkit.js';

export default async function probeVideo(uri) {
    const { readVideoMetadata } = await loadVideoToolkit();
    return readVideoMetadata(uri).catch((cause) => {
        throw cause instanceof UserError ? cause : new UserError(NOT_A_VIDEO_MESSAGE, { cause });
    });
}
