/** The bars that picture a voice note. */
import { clamp, range } from 'es-toolkit';

export const WAVEFORM_BAR_COUNT = 28;
export const MAX_WAVEFORM_LEVEL = 100;

const SILENCE_DB = -55;

/** Converts a recorder's metering value in dBFS to a level from 0 to MAX_WAVEFORM_LEVEL. */
export function toWaveformLevel(decibels = SILENCE_DB) {
    return Math.round(clamp(1 - decibels / SILENCE_DB, 0, 1) * MAX_WAVEFORM_LEVEL);
}

/** Resamples any number of `levels` to WAVEFORM_BAR_COUNT bars, keeping each interval's peak. */
export function buildWaveform(levels) {
    const getStartIndex = (barIndex) => Math.floor((barIndex * levels.length) / WAVEFORM_BAR_COUNT);
    return range(WAVEFORM_BAR_COUNT).map((barIndex) => {
        const startIndex = getStartIndex(barIndex);
        const endIndex = Math.max(getStartIndex(barIndex + 1), startIndex + 1);
        return Math.max(0, ...levels.slice(startIndex, endIndex));
    });
}
