/** Checks a video file, then writes its 720p H.264/AAC copy, poster and thumbnail. */
import { join } from 'node:path';
import UserError from '../domain/UserError.js';
import {
    MAX_VIDEO_SEC,
    NOT_A_VIDEO_MESSAGE,
    VIDEO_TOO_LONG_MESSAGE,
} from '../domain/videoLimits.js';
import buildVideoFilter from './buildVideoFilter.js';
import { probeMediaFile, runFfmpeg } from './ffmpeg.js';

/** AAC priming and padding make a container slightly longer than the media in it. */
const CONTAINER_PADDING_SEC = 0.1;

/** The two bitrate caps add up to 17.3 MB a minute. */
const ENCODER_ARGUMENTS = [
    ['-map', '0:V:0', '-map', '0:a:0?', '-map_metadata', '-1', '-map_chapters', '-1'],
    ['-c:v', 'libx264', '-preset', 'veryfast', '-crf', '23', '-fpsmax', '30', '-g', '60'],
    ['-maxrate', '2200k', '-bufsize', '2200k'],
    ['-c:a', 'aac', '-b:a', '96k', '-ac', '2', '-ar', '44100'],
    ['-t', String(MAX_VIDEO_SEC - CONTAINER_PADDING_SEC), '-movflags', '+faststart'],
].flat();
const POSTER_ARGUMENTS = ['-frames:v', '1', '-q:v', '5'];
const THUMBNAIL_ARGUMENTS = ['-frames:v', '1', '-q:v', '7', '-vf', "scale='min(360,iw)':-2"];

function toInput(path) {
    return { path, formats: ['mp4'], unreadableMessage: NOT_A_VIDEO_MESSAGE };
}

async function probeVideoFile(path) {
    const { durationSec, videoStream } = await probeMediaFile(toInput(path));
    if (!videoStream || !(durationSec > 0)) throw new UserError(NOT_A_VIDEO_MESSAGE);
    return { durationSec, videoStream };
}

export default async function transcodeVideo(sourcePath, { crop, outputDirectory }) {
    const source = await probeVideoFile(sourcePath);
    if (source.durationSec > MAX_VIDEO_SEC + CONTAINER_PADDING_SEC) {
        throw new UserError(VIDEO_TOO_LONG_MESSAGE);
    }

    const videoPath = join(outputDirectory, 'video.mp4');
    const filter = buildVideoFilter(source.videoStream, crop);
    await runFfmpeg(toInput(sourcePath), ['-vf', filter, ...ENCODER_ARGUMENTS, videoPath]);

    const posterPath = join(outputDirectory, 'poster.jpg');
    const thumbnailPath = join(outputDirectory, 'thumbnail.jpg');
    const imageArguments = [...POSTER_ARGUMENTS, posterPath, ...THUMBNAIL_ARGUMENTS, thumbnailPath];
    await runFfmpeg(toInput(videoPath), imageArguments);

    const { durationSec, videoStream } = await probeVideoFile(videoPath);
    const { width, height } = videoStream;
    return { videoPath, posterPath, thumbnailPath, width, height, durationSec };
}
