/** The eight health metrics, with the possible daily values of each in its stored unit. */
const MINUTES_PER_DAY = 24 * 60;

export const METRIC_RANGES = {
    steps: { min: 0, max: 200_000 },
    kcalIn: { min: 0, max: 20_000 },
    kcalOut: { min: 0, max: 20_000 },
    sleepMin: { min: 0, max: MINUTES_PER_DAY },
    restingHr: { min: 25, max: 200 },
    workoutMin: { min: 0, max: MINUTES_PER_DAY },
    weightKg: { min: 20, max: 400 },
    waterMl: { min: 0, max: 20_000 },
};

export const METRICS = Object.keys(METRIC_RANGES);

export function isPossibleValue(metric, value) {
    const { min, max } = METRIC_RANGES[metric];
    return Number.isFinite(value) && value >= min && value <= max;
}
