/** Renders a score to stereo samples. Sound past the end wraps to the start, so the loop has no seam. */
import { INSTRUMENTS, SAMPLE_RATE } from './instruments.js';

const STEPS_PER_BAR = 16;
const STEPS_PER_BEAT = 4;
// A whole number of AAC frames leaves the encoder nothing to pad with silence.
const AAC_FRAME_LENGTH = 1024;
const DEFAULT_ATTACK_SEC = 0.002;
const SOFT_HIT_GAIN = 0.5;
const ECHOES = [
    { stepDelay: 3, gain: 0.3, pan: -0.8 },
    { stepDelay: 6, gain: 0.16, pan: 0.8 },
];
// AAC encodes the first and last frames against silence. The downbeat masks a fade this short.
const EDGE_FADE_SEC = 0.002;
const TARGET_RMS = 0.15;
const PEAK_LIMIT = 0.78;

function getFrequencyHz({ keyNote, scale }, degree) {
    const octave = Math.floor(degree / scale.length);
    const midiNote = keyNote + 12 * octave + scale[degree - octave * scale.length];
    return 440 * 2 ** ((midiNote - 69) / 12);
}

function listNotes(score, { steps, bars = 'x', voicing = [0], octave = 0, isMelody }) {
    const allSteps = ''.padEnd(score.barCount * STEPS_PER_BAR, steps.replaceAll(' ', ''));
    return [...allSteps.matchAll(/([\dxo])-*/g)].flatMap(({ 0: note, 1: symbol, index }) => {
        const barIndex = Math.floor(index / STEPS_PER_BAR);
        if (bars[barIndex % bars.length] !== 'x') return [];

        const root = isMelody ? 0 : score.chords[barIndex % score.chords.length];
        const degree = root + (Number(symbol) || 0);
        return voicing.map((interval) => ({
            startStep: index + (index % 2) * (score.swing ?? 0),
            stepCount: note.length,
            frequencyHz: getFrequencyHz(score, degree + interval) * 2 ** octave,
            gain: symbol === 'o' ? SOFT_HIT_GAIN : 1,
        }));
    });
}

function renderNote(instrument, frequencyHz, durationSec) {
    const { createVoice, attackSec = DEFAULT_ATTACK_SEC, releaseSec } = instrument;
    const getSample = createVoice(frequencyHz);
    const totalSec = durationSec + releaseSec;
    return new Float32Array(Math.floor(totalSec * SAMPLE_RATE)).map((_, index) => {
        const time = index / SAMPLE_RATE;
        return getSample(time) * Math.min(1, time / attackSec, (totalSec - time) / releaseSec);
    });
}

function mixSamples(mix, samples, { startFrame, gain, pan }) {
    const angle = ((pan + 1) * Math.PI) / 4;
    const [leftGain, rightGain] = [gain * Math.cos(angle), gain * Math.sin(angle)];
    samples.forEach((sample, index) => {
        const leftIndex = (2 * (startFrame + index)) % mix.length;
        mix[leftIndex] += sample * leftGain;
        mix[leftIndex + 1] += sample * rightGain;
    });
}

/** Brings every loop to the same level, and soft-limits its peaks below full scale. */
function normalizeMix(mix) {
    const rms = Math.sqrt(mix.reduce((sum, sample) => sum + sample ** 2, 0) / mix.length);
    return mix.map((sample) => PEAK_LIMIT * Math.tanh((sample * TARGET_RMS) / rms / PEAK_LIMIT));
}

function fadeEdges(mix) {
    const fadeLength = 2 * EDGE_FADE_SEC * SAMPLE_RATE;
    return mix.map(
        (sample, index) =>
            sample * Math.min(1, index / fadeLength, (mix.length - 1 - index) / fadeLength),
    );
}

/** @returns Interleaved left and right samples. */
export default function renderScore(score, bpm) {
    const stepCount = score.barCount * STEPS_PER_BAR;
    const exactFrameCount = (stepCount / STEPS_PER_BEAT) * (60 / bpm) * SAMPLE_RATE;
    const frameCount = Math.round(exactFrameCount / AAC_FRAME_LENGTH) * AAC_FRAME_LENGTH;
    const framesPerStep = frameCount / stepCount;
    const mix = new Float32Array(2 * frameCount);

    for (const part of score.parts) {
        const taps = [
            { stepDelay: 0, gain: 1, pan: part.pan ?? 0 },
            ...(part.hasEcho ? ECHOES : []),
        ];
        for (const note of listNotes(score, part)) {
            const durationSec = (note.stepCount * framesPerStep) / SAMPLE_RATE;
            const samples = renderNote(INSTRUMENTS[part.instrument], note.frequencyHz, durationSec);
            for (const { stepDelay, gain, pan } of taps) {
                const startFrame = Math.round((note.startStep + stepDelay) * framesPerStep);
                mixSamples(mix, samples, { startFrame, gain: gain * part.gain * note.gain, pan });
            }
        }
    }
    return fadeEdges(normalizeMix(mix));
}
