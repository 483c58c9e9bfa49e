/** Returns a few round, evenly spaced numbers that enclose `min` and `max`, at least two. */
import { range, round } from 'es-toolkit';

const STEP_MULTIPLES = [1, 2, 5, 10];
const TARGET_STEP_COUNT = 3;
// Keeps a flat series, or a change of a few grams, from filling the chart's height.
const MIN_STEP = 1;

export default function getAxisTicks(min, max) {
    const roughStep = Math.max((max - min) / TARGET_STEP_COUNT, MIN_STEP);
    const magnitude = 10 ** Math.floor(Math.log10(roughStep));
    const step = magnitude * STEP_MULTIPLES.find((multiple) => multiple * magnitude >= roughStep);
    const firstIndex = Math.floor(min / step);
    const lastIndex = Math.ceil(max / step);
    const padding = firstIndex === lastIndex ? 1 : 0;
    return range(Math.max(firstIndex - padding, 0), lastIndex + padding + 1).map((index) =>
        round(index * step),
    );
}
