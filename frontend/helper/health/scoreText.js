/** The `{ value, unit, note }` text of a calorie balance and of a recovery score. */
import { formatSigned, METRIC_DISPLAY, MISSING_TEXT } from './metricDisplay.js';

const RECOVERY_LEVELS = [
    { minScore: 67, note: 'Well recovered' },
    { minScore: 34, note: 'Partly recovered' },
    { minScore: 0, note: 'Run down' },
];

function describeMissing(metrics) {
    const labels = metrics.map((metric) => METRIC_DISPLAY[metric].label.toLowerCase());
    return { value: MISSING_TEXT, unit: '', note: `Needs ${labels.join(' and ')}` };
}

export function describeBalance({ balance, missingMetrics }) {
    if (balance === null) {
        return describeMissing(missingMetrics);
    }
    const direction = balance < 0 ? 'Deficit' : 'Surplus';
    return { value: formatSigned(balance), unit: 'kcal', note: balance === 0 ? 'Even' : direction };
}

export function describeRecovery({ score, missingMetrics }) {
    if (score === null) {
        return describeMissing(missingMetrics);
    }
    const { note } = RECOVERY_LEVELS.find(({ minScore }) => score >= minScore);
    return { value: String(score), unit: 'of 100', note };
}
