/** The label and icon of each metric, and the text of its values. */
import { round } from 'es-toolkit';
import Drop from 'iconsax-react-nativejs/dist/esm/Drop';
import Flash from 'iconsax-react-nativejs/dist/esm/Flash';
import Heart from 'iconsax-react-nativejs/dist/esm/Heart';
import Moon from 'iconsax-react-nativejs/dist/esm/Moon';
import Reserve from 'iconsax-react-nativejs/dist/esm/Reserve';
import Routing from 'iconsax-react-nativejs/dist/esm/Routing';
import Weight from 'iconsax-react-nativejs/dist/esm/Weight';
import WeightMeter from 'iconsax-react-nativejs/dist/esm/WeightMeter';
import { getUnit, toAmount } from '../../../backend/health/units.js';

export const MISSING_TEXT = '—';
const ML_PER_LITER = 1000;

export const METRIC_DISPLAY = {
    weightKg: { label: 'Weight', icon: WeightMeter, chartType: 'trend' },
    steps: { label: 'Steps', icon: Routing, chartType: 'bars' },
    sleepMin: { label: 'Sleep', icon: Moon, chartType: 'bars' },
    waterMl: { label: 'Water', icon: Drop, chartType: 'bars' },
    kcalIn: { label: 'Calories in', icon: Reserve, chartType: 'bars' },
    kcalOut: { label: 'Calories out', icon: Flash, chartType: 'bars' },
    workoutMin: { label: 'Workouts', icon: Weight, chartType: 'bars' },
    restingHr: { label: 'Resting heart rate', icon: Heart, chartType: 'trend' },
};

export const METRIC_OPTIONS = Object.entries(METRIC_DISPLAY).map(([value, { label }]) => ({
    value,
    label,
}));

export const SOURCE_LABELS = { device: 'Synced', manual: 'Manual' };

export function formatNumber(number, decimals = 0) {
    return number.toLocaleString('en', {
        minimumFractionDigits: decimals,
        maximumFractionDigits: decimals,
    });
}

/** Formats with a plus or a true minus sign; a number that rounds to zero has neither. */
export function formatSigned(number, decimals = 0) {
    const magnitude = round(Math.abs(number), decimals);
    const sign = number < 0 ? '−' : '+';
    return `${magnitude === 0 ? '' : sign}${formatNumber(magnitude, decimals)}`;
}

/** Returns `{ value, unit }` as text for a stored value, which may be null. */
export function formatValueParts(metric, value, units) {
    if (value === null) {
        return { value: MISSING_TEXT, unit: '' };
    }
    if (metric === 'sleepMin') {
        const minutes = Math.round(value);
        return {
            value: `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`,
            unit: 'h',
        };
    }
    const unit = getUnit(metric, units);
    if (unit.symbol === 'ml' && value >= ML_PER_LITER) {
        return { value: String(round(value / ML_PER_LITER, 2)), unit: 'l' };
    }
    return {
        value: formatNumber(toAmount(value, unit), unit.decimals),
        unit: metric === 'steps' ? '' : unit.symbol,
    };
}

export function formatValue(metric, value, units) {
    const parts = formatValueParts(metric, value, units);
    return `${parts.value} ${parts.unit}`.trim();
}
