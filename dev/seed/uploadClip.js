/** Stores a short looping clip, a slow zoom on a drawn picture, as a member's upload. */
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { runFfmpeg } from '../../functions/video/ffmpeg.js';
import withTemporaryDirectory from '../../functions/video/withTemporaryDirectory.js';
import { uploadBytes } from '../standIns/serverServices.js';
import drawPicture from './pictures/drawPicture.js';

const WIDTH = 432;
const HEIGHT = 768;
const DURATION_SEC = 3;
const FRAME_RATE = 24;
const FRAME_COUNT = DURATION_SEC * FRAME_RATE;

/** zoompan moves in whole source pixels, so a larger source moves more smoothly. */
const SOURCE_SIZE = { width: 3 * WIDTH, height: 3 * HEIGHT };
const ZOOM_FILTER = [
    `format=yuv444p,zoompan=z=1.05-0.05*cos(2*PI*on/${FRAME_COUNT})`,
    'x=(iw-iw/zoom)/2:y=(ih-ih/zoom)/2',
    `d=${FRAME_COUNT}:s=${WIDTH}x${HEIGHT}:fps=${FRAME_RATE}`,
].join(':');
const ENCODER_ARGUMENTS = [
    '-vf',
    ZOOM_FILTER,
    '-pix_fmt',
    'yuv420p',
    '-preset',
    'ultrafast',
    '-crf',
    '16',
];

function renderClip(picture) {
    return withTemporaryDirectory(async (directory) => {
        const stillPath = join(directory, 'still.png');
        const clipPath = join(directory, 'clip.mp4');
        await sharp(Buffer.from(drawPicture({ ...picture, ...SOURCE_SIZE }))).toFile(stillPath);
        await runFfmpeg({ path: stillPath, formats: ['png_pipe'] }, [
            ...ENCODER_ARGUMENTS,
            clipPath,
        ]);
        return readFile(clipPath);
    });
}

/** Resolves with a pending video item. `picture` is `{ scene, palette }`. */
export default async function uploadClip(owner, picture) {
    const metadata = { ownerId: owner.id, kind: 'video', contentType: 'video/mp4' };
    const { id } = await uploadBytes(await renderClip(picture), metadata);
    return {
        id,
        thumbnailId: null,
        kind: 'video',
        width: WIDTH,
        height: HEIGHT,
        durationSec: DURATION_SEC,
    };
}
