/** The HealthSource for Android. `loadLibrary` resolves to react-native-health-connect. */
import { keyBy } from 'es-toolkit';
import { toLocalDate } from '../../../functions/domain/time.js';
import { listDates } from '../dateRanges.js';
import { METRICS } from '../metrics.js';
import { getLocalBounds, includePreviousNight, toSleepReadings } from './intervals.js';

const RECORD_TYPES = {
    steps: 'Steps',
    kcalIn: 'Nutrition',
    kcalOut: 'TotalCaloriesBurned',
    sleepMin: 'SleepSession',
    restingHr: 'RestingHeartRate',
    workoutMin: 'ExerciseSession',
    weightKg: 'Weight',
    waterMl: 'Hydration',
};
const AGGREGATE_GETTERS = {
    steps: (result) => result.COUNT_TOTAL,
    kcalIn: (result) => result.ENERGY_TOTAL.inKilocalories,
    kcalOut: (result) => result.ENERGY_TOTAL.inKilocalories,
    restingHr: (result) => result.BPM_AVG,
    workoutMin: (result) => result.EXERCISE_DURATION_TOTAL.inSeconds / 60,
    waterMl: (result) => result.VOLUME_TOTAL.inMilliliters,
};
const PERMISSIONS = Object.values(RECORD_TYPES).map((recordType) => ({
    accessType: 'read',
    recordType,
}));

// SdkAvailabilityStatus.SDK_AVAILABLE
const SDK_AVAILABLE = 3;
// SleepStageType: sleeping, light, deep and REM.
const ASLEEP_STAGES = [2, 4, 5, 6];
const UNKNOWN_STAGE = 0;

/** Today ends now, because an aggregate adds resting calories for every hour in its range. */
function createTimeRangeFilter(dateRange) {
    const { start, end } = getLocalBounds(dateRange);
    const endTime = new Date(Math.min(end.getTime(), Date.now())).toISOString();
    return { operator: 'between', startTime: start.toISOString(), endTime };
}

/** An aggregate removes the duplicates between phone and watch; raw records do not. */
async function readAggregates(healthConnect, metric, dateRange) {
    const readings = [];
    for (const date of listDates(dateRange)) {
        const result = await healthConnect.aggregateRecord({
            recordType: RECORD_TYPES[metric],
            timeRangeFilter: createTimeRangeFilter({ startDate: date, endDate: date }),
        });
        const value = AGGREGATE_GETTERS[metric](result);
        // The library reports a missing value as 0, even when a record holds only other nutrients.
        if (result.dataOrigins.length > 0 && value > 0) {
            readings.push({ date, metric, value });
        }
    }
    return readings;
}

async function readAllRecords(healthConnect, recordType, dateRange) {
    const options = { timeRangeFilter: createTimeRangeFilter(dateRange), ascendingOrder: true };
    let page = await healthConnect.readRecords(recordType, options);
    const records = [...page.records];
    while (page.pageToken) {
        page = await healthConnect.readRecords(recordType, {
            ...options,
            pageToken: page.pageToken,
        });
        records.push(...page.records);
    }
    return records;
}

function listAsleepIntervals(session) {
    const hasStages = session.stages.some(({ stage }) => stage !== UNKNOWN_STAGE);
    const periods = hasStages
        ? session.stages.filter(({ stage }) => ASLEEP_STAGES.includes(stage))
        : [session];
    return periods.map(({ startTime, endTime }) => ({
        start: Date.parse(startTime),
        end: Date.parse(endTime),
    }));
}

async function readSleep(healthConnect, dateRange) {
    const sessions = await readAllRecords(
        healthConnect,
        RECORD_TYPES.sleepMin,
        includePreviousNight(dateRange),
    );
    return toSleepReadings(sessions.flatMap(listAsleepIntervals));
}

async function readWeights(healthConnect, dateRange) {
    const records = await readAllRecords(healthConnect, RECORD_TYPES.weightKg, dateRange);
    const readings = records.map(({ time, weight }) => ({
        date: toLocalDate(Date.parse(time)),
        metric: 'weightKg',
        value: weight.inKilograms,
    }));
    // Records are in ascending order and keyBy keeps the last of each date.
    return Object.values(keyBy(readings, (reading) => reading.date));
}

function readMetric(healthConnect, metric, dateRange) {
    switch (metric) {
        case 'sleepMin':
            return readSleep(healthConnect, dateRange);
        case 'weightKg':
            return readWeights(healthConnect, dateRange);
        default:
            return readAggregates(healthConnect, metric, dateRange);
    }
}

async function initializeClient(healthConnect) {
    return (await healthConnect.getSdkStatus()) === SDK_AVAILABLE && healthConnect.initialize();
}

async function listGrantedMetrics(healthConnect) {
    const permissions = await healthConnect.getGrantedPermissions();
    const readableTypes = permissions
        .filter(({ accessType }) => accessType === 'read')
        .map(({ recordType }) => recordType);
    return METRICS.filter((metric) => readableTypes.includes(RECORD_TYPES[metric]));
}

export default function createHealthConnectSource(loadLibrary) {
    return {
        name: 'Health Connect',

        async requestAccess() {
            const healthConnect = await loadLibrary();
            if (!(await initializeClient(healthConnect))) {
                return 'unavailable';
            }
            await healthConnect.requestPermission(PERMISSIONS);
            const metrics = await listGrantedMetrics(healthConnect);
            return metrics.length > 0 ? 'granted' : 'denied';
        },

        async readDays(dateRange) {
            const healthConnect = await loadLibrary();
            if (!(await initializeClient(healthConnect))) {
                return { status: 'unavailable' };
            }
            const metrics = await listGrantedMetrics(healthConnect);
            if (metrics.length === 0) {
                return { status: 'denied' };
            }
            const results = await Promise.all(
                metrics.map((metric) => readMetric(healthConnect, metric, dateRange)),
            );
            return { status: 'granted', metrics, readings: results.flat() };
        },

        async openSettings() {
            const healthConnect = await loadLibrary();
            healthConnect.openHealthConnectSettings();
        },
    };
}
