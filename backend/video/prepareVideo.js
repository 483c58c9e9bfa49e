/**
 * Cuts a picked video into the media item to upload. The server applies `crop`.
 * `thumbnailUri` is null if this device cannot decode the video.
 */
import UserError from '../../functions/domain/UserError.js';
import { MAX_CLIP_BYTES, MAX_CLIP_MB } from '../../functions/domain/videoLimits.js';
import { getTrimDuration, getTrimError } from '../../functions/domain/videoTrim.js';
import captureFrames from './captureFrames.js';
import loadVideoToolkit from './loadVideoToolkit.js';
import probeVideo from './probeVideo.js';

const THUMBNAIL_WIDTH = 180;
const CUT_FAILED_MESSAGE =
    "We couldn't trim this video. It may be damaged, or your phone may be out of space.";

export default async function prepareVideo(uri, { startSec, endSec, isMuted, crop = null }) {
    const trim = { startSec, endSec };
    const trimError = getTrimError(trim);
    if (trimError) throw new UserError(trimError);

    const { cutVideo } = await loadVideoToolkit();
    const clip = await cutVideo(uri, { ...trim, isMuted }).catch((cause) => {
        throw cause instanceof UserError ? cause : new UserError(CUT_FAILED_MESSAGE, { cause });
    });
    if (clip.byteLength > MAX_CLIP_BYTES) {
        throw new UserError(`This clip is over ${MAX_CLIP_MB} MB. Trim it shorter.`);
    }

    const [{ width, height }, [thumbnailUri]] = await Promise.all([
        probeVideo(clip.uri),
        captureFrames(clip.uri, [0], THUMBNAIL_WIDTH),
    ]);
    return {
        uri: clip.uri,
        thumbnailUri,
        kind: 'video',
        width: Math.round(width * (crop?.width ?? 1)),
        height: Math.round(height * (crop?.height ?? 1)),
        durationSec: getTrimDuration(trim),
        crop,
    };
}
