/** The units in which metrics are typed and shown. `factor` is the unit's size in stored units. */
import { round } from 'es-toolkit';
import { METRIC_RANGES } from './metrics.js';

const UNITS = {
    steps: { symbol: 'steps', factor: 1, decimals: 0 },
    kcal: { symbol: 'kcal', factor: 1, decimals: 0 },
    min: { symbol: 'min', factor: 1, decimals: 0 },
    hours: { symbol: 'hours', factor: 60, decimals: 1 },
    bpm: { symbol: 'bpm', factor: 1, decimals: 0 },
    kg: { symbol: 'kg', factor: 1, decimals: 1 },
    lb: { symbol: 'lb', factor: 0.45359237, decimals: 1 },
    ml: { symbol: 'ml', factor: 1, decimals: 0 },
    flOz: { symbol: 'fl oz', factor: 29.5735295625, decimals: 1 },
};

const FIXED_UNITS = {
    steps: UNITS.steps,
    kcalIn: UNITS.kcal,
    kcalOut: UNITS.kcal,
    sleepMin: UNITS.hours,
    restingHr: UNITS.bpm,
    workoutMin: UNITS.min,
};

export const UNIT_CHOICES = { weightKg: ['kg', 'lb'], waterMl: ['ml', 'flOz'] };
export const DEFAULT_UNITS = { weightKg: 'kg', waterMl: 'ml' };

/** @param units The member's choice for each metric in UNIT_CHOICES. */
export function getUnit(metric, units) {
    return FIXED_UNITS[metric] ?? UNITS[units[metric]];
}

/** Converts a stored value to `unit`, rounded as it is shown. */
export function toAmount(value, unit) {
    return round(value / unit.factor, unit.decimals);
}

/** Describes the possible values of `metric`, rounded inward so that both ends are accepted. */
export function describeRange(metric, unit) {
    const scale = 10 ** unit.decimals;
    const min = Math.ceil((METRIC_RANGES[metric].min / unit.factor) * scale) / scale;
    const max = Math.floor((METRIC_RANGES[metric].max / unit.factor) * scale) / scale;
    return `${min.toLocaleString('en')} to ${max.toLocaleString('en')} ${unit.symbol}`;
}
