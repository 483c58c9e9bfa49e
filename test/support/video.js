/** Generates tiny clips with ffmpeg, and inspects clips with ffprobe. */
import { execFile } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { chunk, uniq } from 'es-toolkit';
import withTemporaryDirectory from '../../functions/video/withTemporaryDirectory.js';

const CHANNEL_NAMES = ['red', 'green', 'blue'];
const FFMPEG = process.env.FFMPEG_PATH || 'ffmpeg';
const FFPROBE = process.env.FFPROBE_PATH || 'ffprobe';

async function runProgram(program, ...argumentGroups) {
    const allArguments = ['-loglevel', 'error', ...argumentGroups.flat()];
    return (await promisify(execFile)(program, allArguments, { encoding: 'buffer' })).stdout;
}

/** Resolves with a green MP4 that has sound, a location tag and a key frame every second. */
export function generateClip({
    durationSec = 1,
    size = '90x160',
    frameRate = 5,
    filter = 'null',
    outputArguments = [],
} = {}) {
    return withTemporaryDirectory(async (directory) => {
        const path = join(directory, 'clip.mp4');
        await runProgram(
            FFMPEG,
            ['-f', 'lavfi', '-i', `color=green:size=${size}:rate=${frameRate},${filter}`],
            ['-f', 'lavfi', '-i', 'sine=sample_rate=8000', '-t', String(durationSec)],
            ['-c:v', 'libx264', '-preset', 'veryfast', '-pix_fmt', 'yuv420p'],
            ['-g', String(frameRate), '-metadata', 'location=+10.5000-030.5000/'],
            [...outputArguments, path],
        );
        return readFile(path);
    });
}

/** A 75 s clip that is red before 0:10, green until 1:10 and blue after it. */
export function generateLongClip() {
    const filter =
        "drawbox=c=red:t=fill:enable='lt(t,10)',drawbox=c=blue:t=fill:enable='gte(t,70)'";
    return generateClip({ durationSec: 75, filter });
}

/** `frameColors` is the distinct dominant colors of all frames, even those an edit list hides. */
export function inspectClip(bytes) {
    return withTemporaryDirectory(async (directory) => {
        const path = join(directory, 'clip.mp4');
        await writeFile(path, bytes);
        const [report, pixels] = await Promise.all([
            runProgram(FFPROBE, ['-show_format', '-show_streams', '-of', 'json', path]),
            runProgram(
                FFMPEG,
                ['-ignore_editlist', '1', '-i', path],
                ['-vf', 'scale=1:1', '-pix_fmt', 'rgb24', '-f', 'rawvideo', '-'],
            ),
        ]);
        const { format, streams } = JSON.parse(report);
        const colors = chunk([...pixels], 3).map(
            (rgb) => CHANNEL_NAMES[rgb.indexOf(Math.max(...rgb))],
        );
        return {
            durationSec: Number(format.duration),
            hasLocation: Object.keys(format.tags).some((name) => name.includes('location')),
            videoStream: streams.find((stream) => stream.codec_type === 'video'),
            audioStream: streams.find((stream) => stream.codec_type === 'audio'),
            frameColors: uniq(colors),
        };
    });
}

/** Sets the first track's display matrix to a quarter turn clockwise, as a phone held upright does. */
export function rotateClip(bytes) {
    const MATRIX_OFFSET_IN_TKHD = 44;
    const QUARTER_TURN_MATRIX = [0, 0x10000, 0, -0x10000, 0, 0, 0, 0, 0x40000000];
    const rotated = Buffer.from(bytes);
    const offset = rotated.indexOf('tkhd') + MATRIX_OFFSET_IN_TKHD;
    QUARTER_TURN_MATRIX.forEach((value, index) => rotated.writeInt32BE(value, offset + 4 * index));
    return rotated;
}

/** Writes `bytes` repeated until `durationSec` to `outputPath`, without re-encoding. */
export function writeRepeatedClip(bytes, durationSec, outputPath) {
    return withTemporaryDirectory(async (directory) => {
        const path = join(directory, 'clip.mp4');
        await writeFile(path, bytes);
        await runProgram(
            FFMPEG,
            ['-stream_loop', '-1', '-i', path],
            ['-t', String(durationSec), '-c', 'copy', outputPath],
        );
    });
}
