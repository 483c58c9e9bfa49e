/** Synthesizes a recording as a browser would upload it: Opus in WebM. */
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

export default async function generateRecording(durationSec) {
    const programArguments = [
        ['-loglevel', 'error'],
        ['-f', 'lavfi', '-i', `sine=frequency=220:beep_factor=2:sample_rate=8000:d=${durationSec}`],
        ['-c:a', 'libopus', '-b:a', '8k', '-compression_level', '0'],
        ['-f', 'webm', '-'],
    ].flat();
    const program = process.env.FFMPEG_PATH || 'ffmpeg';
    return (await promisify(execFile)(program, programArguments, { encoding: 'buffer' })).stdout;
}
