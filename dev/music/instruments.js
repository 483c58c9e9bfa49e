/**
 * Synthesized instruments. `createVoice(frequencyHz)` returns a function from the time since the
 * note began, in seconds, to a sample. The note fades out over `releaseSec` after it ends.
 */
export const SAMPLE_RATE = 44_100;

const TWO_PI = 2 * Math.PI;

const getSine = (frequencyHz, time) => Math.sin(TWO_PI * frequencyHz * time);
const getDecay = (time, timeConstantSec) => Math.exp(-time / timeConstantSec);

/** Seeded white noise, so that composing again gives the same audio. */
function createNoise(seed) {
    let state = seed;
    return () => {
        state = (Math.imul(state, 1_664_525) + 1_013_904_223) | 0;
        return state / 2 ** 31;
    };
}

/** A state-variable filter. Each call returns the three outputs for one input sample. */
function createFilter(damping = 1.2) {
    let bandState = 0;
    let lowState = 0;
    return (input, cutoffHz) => {
        const gain = Math.tan((Math.PI * cutoffHz) / SAMPLE_RATE);
        const high =
            (input - (damping + gain) * bandState - lowState) / (1 + gain * (damping + gain));
        const band = gain * high + bandState;
        const low = gain * band + lowState;
        bandState = gain * high + band;
        lowState = gain * band + low;
        return { low, band, high };
    };
}

/** A sawtooth whose step is smoothed (PolyBLEP) to prevent aliasing. */
function getSaw(frequencyHz, time) {
    const phase = (frequencyHz * time + 0.5) % 1;
    const phaseStep = frequencyHz / SAMPLE_RATE;
    const saw = 2 * phase - 1;
    if (phase < phaseStep) return saw + (phase / phaseStep - 1) ** 2;
    if (phase > 1 - phaseStep) return saw - ((phase - 1) / phaseStep + 1) ** 2;
    return saw;
}

/** Two detuned saws through a low-pass filter that closes from `cutoffHz + sweepHz`. */
function createSawSynth({ detune, cutoffHz, sweepHz = 0, decaySec = Infinity, ...envelope }) {
    function createVoice(frequencyHz) {
        const applyFilter = createFilter(0.9);
        return (time) => {
            const saws =
                getSaw(frequencyHz * (1 - detune), time) + getSaw(frequencyHz * (1 + detune), time);
            const { low } = applyFilter(saws / 2, cutoffHz + sweepHz * getDecay(time, 0.07));
            return low * getDecay(time, decaySec);
        };
    }
    return { createVoice, ...envelope };
}

/** A sine whose phase is modulated by another at `ratio` times its frequency. */
function createFmSynth({ ratio, depth, decaySec, releaseSec }) {
    const createVoice = (frequencyHz) => (time) => {
        const modulation =
            depth * getDecay(time, decaySec / 2) * getSine(frequencyHz * ratio, time);
        return Math.sin(TWO_PI * frequencyHz * time + modulation) * getDecay(time, decaySec);
    };
    return { createVoice, releaseSec };
}

/** Filtered noise, with an optional tone for the drum's body. */
function createNoiseDrum({ output, cutoffHz, decaySec, bodyHz = 0 }) {
    const getNoise = createNoise(cutoffHz);
    function createVoice() {
        const applyFilter = createFilter();
        return (time) =>
            1.6 * applyFilter(getNoise(), cutoffHz)[output] * getDecay(time, decaySec) +
            0.55 * getSine(bodyHz, time) * getDecay(time, 0.045);
    }
    return { createVoice, releaseSec: 4 * decaySec };
}

function getKickSample(time) {
    const cycleCount = 50 * time + 3.2 * (1 - getDecay(time, 0.022));
    return Math.tanh(1.8 * Math.sin(TWO_PI * cycleCount) * getDecay(time, 0.1));
}

const createSubBassVoice = (frequencyHz) => (time) =>
    Math.tanh(2.4 * getSine(frequencyHz, time) * getDecay(time, 0.9));

/** A root and its fifth, overdriven. */
function createGuitarVoice(frequencyHz) {
    const applyFilter = createFilter(1);
    return (time) => {
        const strings =
            getSaw(frequencyHz, time) +
            getSaw(frequencyHz * 1.498, time) +
            getSaw(frequencyHz * 2.004, time) / 2;
        return applyFilter(Math.tanh(7 * strings * getDecay(time, 0.4)), 2800).low;
    };
}

export const INSTRUMENTS = {
    kick: { createVoice: () => getKickSample, releaseSec: 0.2 },
    snare: createNoiseDrum({ output: 'band', cutoffHz: 3200, decaySec: 0.075, bodyHz: 190 }),
    clap: createNoiseDrum({ output: 'band', cutoffHz: 1500, decaySec: 0.06 }),
    hat: createNoiseDrum({ output: 'high', cutoffHz: 8000, decaySec: 0.018 }),
    openHat: createNoiseDrum({ output: 'high', cutoffHz: 7000, decaySec: 0.07 }),
    subBass: { createVoice: createSubBassVoice, releaseSec: 0.04 },
    sawBass: createSawSynth({ detune: 0.001, cutoffHz: 320, sweepHz: 1500, releaseSec: 0.02 }),
    wideBass: createSawSynth({ detune: 0.011, cutoffHz: 520, releaseSec: 0.05 }),
    pad: createSawSynth({ detune: 0.004, cutoffHz: 1300, attackSec: 0.25, releaseSec: 0.5 }),
    lead: createSawSynth({ detune: 0.003, cutoffHz: 2400, sweepHz: 1800, releaseSec: 0.12 }),
    pluck: createSawSynth({
        detune: 0.002,
        cutoffHz: 700,
        sweepHz: 4200,
        decaySec: 0.16,
        releaseSec: 0.15,
    }),
    keys: createFmSynth({ ratio: 1, depth: 1.7, decaySec: 0.9, releaseSec: 0.12 }),
    bell: createFmSynth({ ratio: 4, depth: 1.1, decaySec: 0.5, releaseSec: 0.6 }),
    guitar: { createVoice: createGuitarVoice, releaseSec: 0.03 },
};
