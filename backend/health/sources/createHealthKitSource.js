/** The HealthSource for iOS. `loadLibrary` resolves to @kingstinct/react-native-healthkit. */
import { keyBy, uniq } from 'es-toolkit';
import { Linking } from 'react-native';
import { SECOND_MS, toLocalDate } from '../../../functions/domain/time.js';
import {
    getLocalBounds,
    includePreviousNight,
    toSleepReadings,
    toWorkoutReadings,
} from './intervals.js';

const SUM = { option: 'cumulativeSum', field: 'sumQuantity' };
const AVERAGE = { option: 'discreteAverage', field: 'averageQuantity' };
const MOST_RECENT = { option: 'mostRecent', field: 'mostRecentQuantity' };

const QUANTITIES = {
    steps: { type: 'HKQuantityTypeIdentifierStepCount', unit: 'count', statistic: SUM },
    kcalIn: { type: 'HKQuantityTypeIdentifierDietaryEnergyConsumed', unit: 'kcal', statistic: SUM },
    kcalActive: {
        type: 'HKQuantityTypeIdentifierActiveEnergyBurned',
        unit: 'kcal',
        statistic: SUM,
    },
    kcalResting: {
        type: 'HKQuantityTypeIdentifierBasalEnergyBurned',
        unit: 'kcal',
        statistic: SUM,
    },
    restingHr: {
        type: 'HKQuantityTypeIdentifierRestingHeartRate',
        unit: 'count/min',
        statistic: AVERAGE,
    },
    weightKg: { type: 'HKQuantityTypeIdentifierBodyMass', unit: 'kg', statistic: MOST_RECENT },
    waterMl: { type: 'HKQuantityTypeIdentifierDietaryWater', unit: 'mL', statistic: SUM },
};
const DIRECT_METRICS = ['steps', 'kcalIn', 'restingHr', 'weightKg', 'waterMl'];
const SLEEP_TYPE = 'HKCategoryTypeIdentifierSleepAnalysis';
const WORKOUT_TYPE = 'HKWorkoutTypeIdentifier';
const AUTHORIZATION = {
    toRead: [...Object.values(QUANTITIES).map(({ type }) => type), SLEEP_TYPE, WORKOUT_TYPE],
};

// CategoryValueSleepAnalysis: unspecified, core, deep and REM. 0 is in bed and 2 is awake.
const ASLEEP_VALUES = [1, 3, 4, 5];
// AuthorizationRequestStatus.unnecessary: the member has answered the prompt for every type.
const STATUS_ALREADY_REQUESTED = 2;
const NO_LIMIT = 0;
const HEALTH_APP_URL = 'x-apple-health://';

function createFilter(dateRange) {
    const { start, end } = getLocalBounds(dateRange);
    return { date: { startDate: start, endDate: end } };
}

/** A statistics query removes the duplicates between phone and watch; raw samples do not. */
async function readQuantity(healthKit, metric, dateRange) {
    const { type, unit, statistic } = QUANTITIES[metric];
    const filter = createFilter(dateRange);
    const days = await healthKit.queryStatisticsCollectionForQuantity(
        type,
        [statistic.option],
        filter.date.startDate,
        { day: 1 },
        { filter, unit },
    );
    return days
        .filter((day) => day[statistic.field])
        .map((day) => ({
            date: toLocalDate(day.startDate.getTime()),
            metric,
            value: day[statistic.field].quantity,
        }));
}

/** A day that lacks resting or active energy has no total. */
async function readCaloriesOut(healthKit, dateRange) {
    const [resting, active] = await Promise.all([
        readQuantity(healthKit, 'kcalResting', dateRange),
        readQuantity(healthKit, 'kcalActive', dateRange),
    ]);
    const activeByDate = keyBy(active, (reading) => reading.date);
    return resting
        .filter(({ date }) => activeByDate[date])
        .map(({ date, value }) => ({
            date,
            metric: 'kcalOut',
            value: value + activeByDate[date].value,
        }));
}

function toInterval(sample) {
    return { start: sample.startDate.getTime(), end: sample.endDate.getTime() };
}

async function readSleep(healthKit, dateRange) {
    const filter = createFilter(includePreviousNight(dateRange));
    const samples = await healthKit.queryCategorySamples(SLEEP_TYPE, { filter, limit: NO_LIMIT });
    return toSleepReadings(
        samples.filter(({ value }) => ASLEEP_VALUES.includes(value)).map(toInterval),
    );
}

async function readWorkouts(healthKit, dateRange) {
    const workouts = await healthKit.queryWorkoutSamples({
        filter: createFilter(dateRange),
        limit: NO_LIMIT,
    });
    return toWorkoutReadings(
        workouts.map((workout) => {
            const { start, end } = toInterval(workout);
            return {
                start,
                end,
                activeRatio: (workout.duration.quantity * SECOND_MS) / (end - start),
            };
        }),
    );
}

export default function createHealthKitSource(loadLibrary) {
    return {
        name: 'Apple Health',

        async requestAccess() {
            const healthKit = await loadLibrary();
            if (!healthKit.isHealthDataAvailable()) {
                return 'unavailable';
            }
            // True means only that the prompt completed: HealthKit never reveals a denied read.
            return (await healthKit.requestAuthorization(AUTHORIZATION)) ? 'granted' : 'denied';
        },

        async readDays(dateRange) {
            const healthKit = await loadLibrary();
            if (!healthKit.isHealthDataAvailable()) {
                return { status: 'unavailable' };
            }
            // A query for a type that was never requested crashes the app.
            const requestStatus = await healthKit.getRequestStatusForAuthorization(AUTHORIZATION);
            if (requestStatus !== STATUS_ALREADY_REQUESTED) {
                return { status: 'denied' };
            }
            const results = await Promise.all([
                ...DIRECT_METRICS.map((metric) => readQuantity(healthKit, metric, dateRange)),
                readCaloriesOut(healthKit, dateRange),
                readSleep(healthKit, dateRange),
                readWorkouts(healthKit, dateRange),
            ]);
            const readings = results.flat();
            // A metric with no data may be denied, so its earlier synced values are not replaced.
            return {
                status: 'granted',
                metrics: uniq(readings.map(({ metric }) => metric)),
                readings,
            };
        },

        openSettings: () => Linking.openURL(HEALTH_APP_URL),
    };
}
