/** A HealthSource for the browser: a stand-in permission prompt and repeatable sample readings. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { listDates } from '../../backend/health/dateRanges.js';
import { METRICS } from '../../backend/health/metrics.js';
import confirmAction from '../../frontend/helper/confirmAction.js';
import { DAY_MS } from '../../functions/domain/time.js';

const ACCESS_KEY = 'sampleHealthSource/access';

/** Returns a number from -1 to 1 that depends only on its arguments. */
function getNoise(dayNumber, seed) {
    return (Math.sin(dayNumber * 12.9898 + seed * 78.233) * 43758.5453) % 1;
}

function createReadings(date) {
    const dayNumber = Date.parse(date) / DAY_MS;
    const isRestDay = dayNumber % 4 === 0;
    const values = {
        steps: 8600 + 3200 * getNoise(dayNumber, 1),
        kcalIn: 2400 + 260 * getNoise(dayNumber, 2),
        kcalOut: (isRestDay ? 2350 : 2780) + 140 * getNoise(dayNumber, 3),
        sleepMin: 445 + 55 * getNoise(dayNumber, 4),
        restingHr: 59 + 3 * getNoise(dayNumber, 5),
        workoutMin: isRestDay ? null : 62 + 18 * getNoise(dayNumber, 6),
        weightKg:
            dayNumber % 6 === 0
                ? null
                : 81 + 2.5 * Math.sin(dayNumber / 50) + 0.35 * getNoise(dayNumber, 7),
        waterMl: 250 * Math.round(8 + 2 * getNoise(dayNumber, 8)),
    };
    return METRICS.filter((metric) => values[metric] !== null).map((metric) => ({
        date,
        metric,
        value: values[metric],
    }));
}

const sampleHealthSource = {
    name: 'Sample Health',

    async requestAccess() {
        const isAllowed = await confirmAction({
            title: 'Allow access to Sample Health?',
            message: 'This stands in for the phone’s permission prompt. The readings are made up.',
            confirmLabel: 'Allow',
            cancelLabel: 'Deny',
        });
        const status = isAllowed ? 'granted' : 'denied';
        await AsyncStorage.setItem(ACCESS_KEY, status);
        return status;
    },

    async readDays(dateRange) {
        if ((await AsyncStorage.getItem(ACCESS_KEY)) !== 'granted') {
            return { status: 'denied' };
        }
        return {
            status: 'granted',
            metrics: METRICS,
            readings: listDates(dateRange).flatMap(createReadings),
        };
    },
};

export default sampleHealthSource;
