/** Reads and cuts video files with mediabunny. It is large: import it through loadVideoToolkit. */
import {
    Conversion,
    EncodedPacketSink,
    Input,
    MATROSKA,
    MP4,
    Mp4OutputFormat,
    Output,
    QTFF,
    WEBM,
} from 'mediabunny';
import UserError from '../../functions/domain/UserError.js';
import {
    MAX_SOURCE_VIDEO_GB,
    MAX_SOURCE_VIDEO_MINUTES,
    NOT_A_VIDEO_MESSAGE,
} from '../../functions/domain/videoLimits.js';
import videoFiles from './videoFiles.js';

const INPUT_FORMATS = [MP4, QTFF, WEBM, MATROSKA];
const METADATA_ONLY = { metadataOnly: true };

/** Bounds the list for codecs in which every frame is a key frame. */
const MIN_KEY_FRAME_GAP_SEC = 0.4;

/** The library's defaults would keep frames from before the cut, and the location tag. */
const CUT_OPTIONS = {
    tracks: 'primary',
    tags: {},
    copy: { mode: 'forced', boundaryPolicy: 'shrink', shiftTolerance: Infinity },
    showWarnings: false,
};

const UNSUPPORTED_TRACK_MESSAGES = {
    video: "This video's format isn't supported. Choose an H.264 or HEVC video.",
    audio: "This video's sound format isn't supported. Turn its sound off to publish it.",
};

async function withInput(uri, callback) {
    const source = await videoFiles.openSource(uri);
    const input = new Input({ source, formats: INPUT_FORMATS });
    try {
        if ((await source.getSize()) > MAX_SOURCE_VIDEO_GB * 1e9) {
            throw new UserError(`Choose a video smaller than ${MAX_SOURCE_VIDEO_GB} GB.`);
        }
        return await callback(input);
    } finally {
        input.dispose();
    }
}

async function listKeyFrameTimes(track) {
    const sink = new EncodedPacketSink(track);
    const timesSec = [];
    let packet = await sink.getFirstKeyPacket(METADATA_ONLY);
    while (packet) {
        // A video trimmed in a gallery app keeps its cut frames, at negative timestamps.
        const isVisible = packet.timestamp >= 0 || packet.timestamp + packet.duration > 0;
        const gapSec = packet.timestamp - (timesSec.at(-1) ?? -Infinity);
        if (isVisible && gapSec >= MIN_KEY_FRAME_GAP_SEC) {
            timesSec.push(Math.max(packet.timestamp, 0));
        }
        packet = await sink.getNextKeyPacket(packet, METADATA_ONLY);
    }
    return timesSec;
}

export function readVideoMetadata(uri) {
    return withInput(uri, async (input) => {
        const track = await input.getPrimaryVideoTrack();
        if (!track) throw new UserError(NOT_A_VIDEO_MESSAGE);
        if (!(await track.getCodec())) throw new UserError(UNSUPPORTED_TRACK_MESSAGES.video);

        const durationSec = await track.computeDuration();
        if (durationSec > MAX_SOURCE_VIDEO_MINUTES * 60) {
            throw new UserError(`Choose a video shorter than ${MAX_SOURCE_VIDEO_MINUTES} minutes.`);
        }
        const keyFrameTimesSec = await listKeyFrameTimes(track);
        if (keyFrameTimesSec.length === 0) throw new UserError(NOT_A_VIDEO_MESSAGE);

        return {
            width: await track.getDisplayWidth(),
            height: await track.getDisplayHeight(),
            durationSec,
            keyFrameTimesSec,
            hasAudio: (await input.getPrimaryAudioTrack()) !== null,
        };
    });
}

/** Copies the trimmed packets to a new MP4 without metadata. Returns `{ uri, byteLength }`. */
export function cutVideo(uri, { startSec, endSec, isMuted = false }) {
    return withInput(uri, (input) =>
        videoFiles.createMp4(async (target) => {
            const conversion = await Conversion.init({
                ...CUT_OPTIONS,
                input,
                output: new Output({ format: new Mp4OutputFormat({ fastStart: false }), target }),
                trim: { start: startSec, end: endSec },
                audio: { discard: isMuted },
            });
            const unsupported = conversion.discardedTracks.find(
                ({ reason }) => reason !== 'discarded_by_user',
            );
            if (unsupported)
                throw new UserError(UNSUPPORTED_TRACK_MESSAGES[unsupported.track.type]);
            await conversion.execute();
        }),
    );
}
