import { mkdtemp, readFile, rm, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { cutVideo, readVideoMetadata } from '../../backend/video/videoToolkit.js';
import { Paths } from '../support/nodeFileSystem.js';
import { generateClip, generateLongClip, inspectClip, rotateClip } from '../support/video.js';

jest.mock('expo-file-system', () => jest.requireActual('../support/nodeFileSystem.js'));

async function saveSource(bytes) {
    const path = join(Paths.cache, 'source.mp4');
    await writeFile(path, bytes);
    return path;
}

async function cutAndInspect(bytes, options) {
    const { uri } = await cutVideo(await saveSource(bytes), options);
    return inspectClip(await readFile(uri));
}

let shortClip;

beforeAll(async () => {
    Paths.cache = await mkdtemp(join(tmpdir(), 'liftfolk-test-'));
    shortClip = await generateClip({ durationSec: 3 });
});

afterAll(() => rm(Paths.cache, { recursive: true }));

describe('reading through a file handle', () => {
    test('gives the length and key frames', async () => {
        expect(await readVideoMetadata(await saveSource(shortClip))).toEqual({
            width: 90,
            height: 160,
            durationSec: 3,
            keyFrameTimesSec: [0, 1, 2],
            hasAudio: true,
        });
    });

    test('gives the upright size of a rotated video', async () => {
        const uri = await saveSource(rotateClip(shortClip));
        expect(await readVideoMetadata(uri)).toMatchObject({ width: 160, height: 90 });
    });

    test('refuses a file with no video track', async () => {
        const uri = await saveSource(await generateClip({ outputArguments: ['-vn'] }));
        await expect(readVideoMetadata(uri)).rejects.toThrow("That file isn't a video");
    });

    test('refuses a file over the size limit', async () => {
        const uri = await saveSource(shortClip);
        // The file is sparse, so it takes no disk space.
        await truncate(uri, 16e9 + 1);
        await expect(readVideoMetadata(uri)).rejects.toThrow('Choose a video smaller than 16 GB.');
    });

    test('refuses a video over 30 minutes', async () => {
        const options = {
            durationSec: 1801,
            size: '16x16',
            frameRate: 1,
            outputArguments: ['-an'],
        };
        const uri = await saveSource(await generateClip(options));
        await expect(readVideoMetadata(uri)).rejects.toThrow('shorter than 30 minutes');
    });
});

describe('a 75 s clip cut from 0:10 to 1:10', () => {
    let source;
    let cut;

    beforeAll(async () => {
        const bytes = await generateLongClip();
        source = await inspectClip(bytes);
        cut = await cutAndInspect(bytes, { startSec: 10, endSec: 70 });
    });

    test('lasts 60 s', () => expect(cut.durationSec).toBe(60));

    test('has no frame from the removed parts', () => {
        expect(source.frameColors).toEqual(['red', 'green', 'blue']);
        expect(cut.frameColors).toEqual(['green']);
    });

    test('loses the location tag', () => {
        expect([source.hasLocation, cut.hasLocation]).toEqual([true, false]);
    });

    test('keeps the sound', () => expect(cut.audioStream.codec_name).toBe('aac'));
});

test('a muted cut has no audio track', async () => {
    const cut = await cutAndInspect(shortClip, { startSec: 0, endSec: 3, isMuted: true });
    expect(cut.audioStream).toBeUndefined();
});

test('a cut keeps the rotation', async () => {
    const { uri } = await cutVideo(await saveSource(rotateClip(shortClip)), {
        startSec: 1,
        endSec: 3,
    });
    expect(await readVideoMetadata(uri)).toMatchObject({ width: 160, height: 90 });
});
