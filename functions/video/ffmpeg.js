/**
 * Runs ffmpeg and ffprobe on an untrusted file, found on PATH or by FFMPEG_PATH and FFPROBE_PATH.
 * An input is `{ path, formats, unreadableMessage }`; `formats` lists the allowed demuxers.
 */
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import * as logger from 'firebase-functions/logger';
import { MINUTE_MS } from '../domain/time.js';
import UserError from '../domain/UserError.js';

const PROCESS_OPTIONS = { timeout: 4 * MINUTE_MS, killSignal: 'SIGKILL' };
const NOT_INSTALLED_MESSAGE = "Video and audio aren't set up on this server yet.";
const TIMEOUT_MESSAGE = 'That file took too long to process. Try a shorter one.';

const execFileAsync = promisify(execFile);

/** The allowlists stop a playlist disguised as media from opening other files or URLs. */
function getInputArguments({ path, formats }) {
    return [
        ['-loglevel', 'error'],
        ['-protocol_whitelist', 'file'],
        ['-format_whitelist', formats.join(',')],
        ['-i', path],
    ].flat();
}

async function runProgram(program, input, programArguments) {
    try {
        const allArguments = [...getInputArguments(input), ...programArguments];
        return (await execFileAsync(program, allArguments, PROCESS_OPTIONS)).stdout;
    } catch (cause) {
        if (cause.code === 'ENOENT') {
            logger.error(
                `${program} was not found. Install it or set FFMPEG_PATH and FFPROBE_PATH.`,
            );
            throw new UserError(NOT_INSTALLED_MESSAGE, { cause });
        }
        logger.info(cause.message);
        throw new UserError(cause.killed ? TIMEOUT_MESSAGE : input.unreadableMessage, { cause });
    }
}

export async function runFfmpeg(input, outputArguments) {
    await runProgram(process.env.FFMPEG_PATH || 'ffmpeg', input, ['-nostdin', ...outputArguments]);
}

/** Returns `{ durationSec, videoStream, audioStream }`. A missing stream is undefined. */
export async function probeMediaFile(input) {
    const probeArguments = ['-show_streams', '-show_entries', 'format=duration', '-of', 'json'];
    const json = await runProgram(process.env.FFPROBE_PATH || 'ffprobe', input, probeArguments);
    const { format, streams } = JSON.parse(json);
    const findStream = (type) =>
        streams.find((stream) => stream.codec_type === type && !stream.disposition.attached_pic);
    return {
        durationSec: Number(format.duration),
        videoStream: findStream('video'),
        audioStream: findStream('audio'),
    };
}
