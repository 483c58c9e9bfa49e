import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import { SAMPLE_RATE } from '../../dev/music/instruments.js';
import scores from '../../dev/music/scores.js';
import { MUSIC_TRACKS } from '../../functions/domain/musicTracks.js';

const BEATS_PER_BAR = 4;

function decodeLeftChannel(path) {
    const ffmpegArguments = [
        '-v',
        'error',
        '-i',
        path,
        '-af',
        'pan=mono|c0=c0',
        '-f',
        'f32le',
        '-',
    ];
    const bytes = execFileSync(process.env.FFMPEG_PATH || 'ffmpeg', ffmpegArguments, {
        maxBuffer: 2e7,
    });
    return new Float32Array(new Uint8Array(bytes).buffer);
}

const getPeak = (samples) =>
    samples.reduce((peak, sample) => (sample * sample > peak ? sample * sample : peak), 0) ** 0.5;

describe.each(Object.keys(MUSIC_TRACKS))('the loop %s', (trackId) => {
    const path = `assets/music/${trackId}.m4a`;
    let samples;

    beforeAll(() => {
        samples = decodeLeftChannel(path);
    });

    test('is at most 300 KB', () => {
        expect(statSync(path).size).toBeLessThanOrEqual(300_000);
    });

    test('is loud but does not clip', () => {
        const peak = getPeak(samples);
        expect(peak).toBeGreaterThan(0.4);
        expect(peak).toBeLessThan(0.9);
    });

    test('lasts its number of bars at its stated tempo', () => {
        const beatCount = (samples.length / SAMPLE_RATE / 60) * MUSIC_TRACKS[trackId].bpm;
        expect(beatCount).toBeCloseTo(scores[trackId].barCount * BEATS_PER_BAR, 1);
    });

    test('has no click where it repeats', () => {
        expect(Math.abs(samples.at(-1) - samples[0])).toBeLessThan(0.05);
    });

    test('starts without a gap', () => {
        expect(getPeak(samples.subarray(0, SAMPLE_RATE / 100))).toBeGreaterThan(0.1);
    });
});
