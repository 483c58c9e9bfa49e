/** The replies are shaped as the library's Kotlin classes, records/React*Record.kt, build them. */
import createHealthConnectSource from '../../backend/health/sources/createHealthConnectSource.js';

const MONDAY = '2026-06-08';
const TUESDAY = '2026-06-09';
const DATE_RANGE = { startDate: TUESDAY, endDate: TUESDAY };
const STAGE = { awake: 1, light: 4, deep: 5 };
const dataOrigins = ['com.example.phone', 'com.example.watch'];

function createSource(grantedTypes, overrides) {
    const permissions = grantedTypes.map((recordType) => ({ accessType: 'read', recordType }));
    const library = {
        getSdkStatus: async () => 3,
        initialize: async () => true,
        requestPermission: async () => permissions,
        getGrantedPermissions: async () => permissions,
        ...overrides,
    };
    return createHealthConnectSource(async () => library);
}

async function readReadings(recordType, overrides) {
    return (await createSource([recordType], overrides).readDays(DATE_RANGE)).readings;
}

function toInstant(localTime) {
    return new Date(localTime).toISOString();
}

function buildPeriod(start, end, fields) {
    return { startTime: toInstant(start), endTime: toInstant(end), ...fields };
}

function readNight(stages) {
    const session = buildPeriod(`${MONDAY}T23:00`, `${TUESDAY}T06:30`, { stages });
    return readReadings('SleepSession', {
        readRecords: async () => ({ records: [session], pageToken: null }),
    });
}

afterEach(() => jest.useRealTimers());

test.each([1, 2])('is unavailable with SDK status %i', async (status) => {
    expect(await createSource([], { getSdkStatus: async () => status }).requestAccess()).toBe(
        'unavailable',
    );
});

test('is denied when the member grants nothing', async () => {
    expect(await createSource([]).requestAccess()).toBe('denied');
});

test('reports access that was revoked later', async () => {
    expect(await createSource([]).readDays(DATE_RANGE)).toEqual({ status: 'denied' });
});

test('aggregates only the granted types, from local midnight to local midnight', async () => {
    const aggregateRecord = jest.fn(async () => ({ COUNT_TOTAL: 0, dataOrigins: [] }));
    await readReadings('Steps', { aggregateRecord });
    const timeRangeFilter = buildPeriod(`${TUESDAY}T00:00`, '2026-06-10T00:00', {
        operator: 'between',
    });
    expect(aggregateRecord.mock.calls).toEqual([[{ recordType: 'Steps', timeRangeFilter }]]);
});

test("today's calories out leave out the hours still to come", async () => {
    jest.useFakeTimers({ now: new Date(`${TUESDAY}T09:30`) });
    const result = { ENERGY_TOTAL: { inKilocalories: 700 }, dataOrigins };
    const aggregateRecord = jest.fn(async () => result);
    await readReadings('TotalCaloriesBurned', { aggregateRecord });
    const [[{ timeRangeFilter }]] = aggregateRecord.mock.calls;
    expect(timeRangeFilter.endTime).toBe(toInstant(`${TUESDAY}T09:30`));
});

test('4,000 phone steps and 4,200 watch steps for one walk are the store total, 4,200', async () => {
    const readings = await readReadings('Steps', {
        readRecords: async () => ({ records: [{ count: 4000 }, { count: 4200 }], pageToken: null }),
        aggregateRecord: async () => ({ COUNT_TOTAL: 4200, dataOrigins }),
    });
    expect(readings).toEqual([{ date: TUESDAY, metric: 'steps', value: 4200 }]);
});

test.each([
    [
        'kcalIn',
        'Nutrition',
        { ENERGY_TOTAL: { inCalories: 2_400_000, inKilocalories: 2400 } },
        2400,
    ],
    [
        'kcalOut',
        'TotalCaloriesBurned',
        { ENERGY_TOTAL: { inCalories: 2_700_000, inKilocalories: 2700 } },
        2700,
    ],
    ['restingHr', 'RestingHeartRate', { BPM_AVG: 58, BPM_MIN: 55, BPM_MAX: 61 }, 58],
    ['workoutMin', 'ExerciseSession', { EXERCISE_DURATION_TOTAL: { inSeconds: 3840 } }, 64],
    ['waterMl', 'Hydration', { VOLUME_TOTAL: { inLiters: 1.75, inMilliliters: 1750 } }, 1750],
])('%s is the aggregate of %s', async (metric, recordType, result, value) => {
    const readings = await readReadings(recordType, {
        aggregateRecord: async () => ({ ...result, dataOrigins }),
    });
    expect(readings).toEqual([{ date: TUESDAY, metric, value }]);
});

test.each([
    ['zero with no data origin', 'Steps', { COUNT_TOTAL: 0, dataOrigins: [] }],
    [
        'a total with no data origin',
        'TotalCaloriesBurned',
        { ENERGY_TOTAL: { inKilocalories: 1564 }, dataOrigins: [] },
    ],
    ['nutrition without energy', 'Nutrition', { ENERGY_TOTAL: { inKilocalories: 0 }, dataOrigins }],
])('%s is missing data', async (_title, recordType, result) => {
    expect(await readReadings(recordType, { aggregateRecord: async () => result })).toEqual([]);
});

test('a session without stages from Monday 23:00 to Tuesday 06:30 is 450 minutes on Tuesday', async () => {
    expect(await readNight([])).toEqual([{ date: TUESDAY, metric: 'sleepMin', value: 450 }]);
});

test('an awake stage is not sleep, and does not split the night across two days', async () => {
    const readings = await readNight([
        buildPeriod(`${MONDAY}T23:00`, `${MONDAY}T23:45`, { stage: STAGE.light }),
        buildPeriod(`${MONDAY}T23:45`, `${TUESDAY}T00:15`, { stage: STAGE.awake }),
        buildPeriod(`${TUESDAY}T00:15`, `${TUESDAY}T06:30`, { stage: STAGE.deep }),
    ]);
    expect(readings).toEqual([{ date: TUESDAY, metric: 'sleepMin', value: 420 }]);
});

test('weight is the last record of the day, across pages', async () => {
    const buildRecord = (time, inKilograms) => ({
        time: toInstant(`${TUESDAY}T${time}`),
        weight: { inKilograms },
    });
    const readRecords = async (_recordType, { pageToken }) =>
        pageToken === 'next'
            ? { records: [buildRecord('21:00', 82.4)], pageToken: null }
            : { records: [buildRecord('07:00', 81.6)], pageToken: 'next' };
    expect(await readReadings('Weight', { readRecords })).toEqual([
        { date: TUESDAY, metric: 'weightKg', value: 82.4 },
    ]);
});
