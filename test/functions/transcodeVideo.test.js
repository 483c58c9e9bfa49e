import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { jest } from '@jest/globals';
import transcodeVideo from '../../functions/video/transcodeVideo.js';
import withTemporaryDirectory from '../../functions/video/withTemporaryDirectory.js';
import { generateClip, inspectClip, rotateClip } from '../support/video.js';

const RED_LEFT_HALF = 'drawbox=c=red:t=fill:w=iw/2';
const NOT_A_VIDEO = "That file isn't a video we can read.";

function transcodeClip(bytes, crop) {
    return withTemporaryDirectory(async (outputDirectory) => {
        const sourcePath = join(outputDirectory, 'upload');
        await writeFile(sourcePath, bytes);
        const { videoPath } = await transcodeVideo(sourcePath, { crop, outputDirectory });
        const output = await readFile(videoPath);
        return { ...(await inspectClip(output)), byteLength: output.length };
    });
}

afterEach(() => jest.restoreAllMocks());

test('1080p becomes 720p H.264 with AAC', async () => {
    expect(await transcodeClip(await generateClip({ size: '1080x1920' }))).toMatchObject({
        videoStream: { codec_name: 'h264', width: 720, height: 1280, pix_fmt: 'yuv420p' },
        audioStream: { codec_name: 'aac' },
    });
});

test('the location tag is dropped even if the phone left it in', async () => {
    expect((await transcodeClip(await generateClip())).hasLocation).toBe(false);
});

test('a crop applies to the upright frame of a rotated video', async () => {
    const sideways = await generateClip({ size: '160x90', filter: RED_LEFT_HALF });
    const topHalf = { x: 0, y: 0, width: 1, height: 0.5 };

    const output = await transcodeClip(rotateClip(sideways), topHalf);

    expect(output).toMatchObject({ videoStream: { width: 90, height: 80 }, frameColors: ['red'] });
    expect(output.videoStream.side_data_list).toBeUndefined();
});

test('HDR is tone-mapped to BT.709', async () => {
    const outputArguments = [
        '-color_trc',
        'arib-std-b67',
        '-color_primaries',
        'bt2020',
        '-colorspace',
        'bt2020nc',
    ];
    const { videoStream } = await transcodeClip(await generateClip({ outputArguments }));
    expect(videoStream).toMatchObject({ color_transfer: 'bt709', color_primaries: 'bt709' });
});

test('incompressible footage stays under 20 MB a minute', async () => {
    const noise = await generateClip({
        durationSec: 8,
        size: '180x320',
        frameRate: 30,
        filter: 'noise=alls=100:allf=t',
        outputArguments: ['-preset', 'ultrafast'],
    });
    const { byteLength, durationSec } = await transcodeClip(noise);
    expect((byteLength / durationSec) * 60).toBeLessThan(20e6);
});

test('a file with sound alone is refused', async () => {
    const sound = await generateClip({ outputArguments: ['-vn'] });
    await expect(transcodeClip(sound)).rejects.toThrow(NOT_A_VIDEO);
});

test('a playlist that names another file is refused', async () => {
    await withTemporaryDirectory(async (outputDirectory) => {
        const sourcePath = join(outputDirectory, 'upload');
        await writeFile(join(outputDirectory, 'other.mp4'), await generateClip());
        await writeFile(sourcePath, 'ffconcat version 1.0\nfile other.mp4\nduration 1\n');

        await expect(transcodeVideo(sourcePath, { outputDirectory })).rejects.toThrow(NOT_A_VIDEO);
    });
});

test('a server without ffmpeg says that video is not set up', async () => {
    const clip = await generateClip();
    jest.replaceProperty(process, 'env', { ...process.env, FFMPEG_PATH: '/missing/ffmpeg' });
    await expect(transcodeClip(clip)).rejects.toThrow("aren't set up on this server");
});
