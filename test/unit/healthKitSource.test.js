/** The replies are shaped as serializeStatistics and WorkoutProxy in the library's Swift build them. */
import createHealthKitSource from '../../backend/health/sources/createHealthKitSource.js';

const MONDAY = '2026-06-08';
const TUESDAY = '2026-06-09';
const DATE_RANGE = { startDate: TUESDAY, endDate: TUESDAY };
const SLEEP = { inBed: 0, unspecified: 1, awake: 2, core: 3, deep: 4, rem: 5 };
const FIELD_BY_OPTION = {
    cumulativeSum: 'sumQuantity',
    discreteAverage: 'averageQuantity',
    mostRecent: 'mostRecentQuantity',
};

/** @param statistics Tuesday's `[option, unit, quantity]` for each type; other queries find nothing. */
function createLibrary({ statistics = {}, sleepSamples = [], workouts = [], ...overrides } = {}) {
    return {
        isHealthDataAvailable: () => true,
        requestAuthorization: jest.fn(async () => true),
        getRequestStatusForAuthorization: async () => 2,
        queryStatisticsCollectionForQuantity: jest.fn(
            async (type, options, anchorDate, _interval, query) => {
                const [option, unit, quantity] =
                    statistics[type.replace('HKQuantityTypeIdentifier', '')] ?? [];
                const day = {
                    startDate: anchorDate,
                    endDate: query.filter.date.endDate,
                    sources: [],
                };
                const isMatch = options.includes(option) && query.unit === unit;
                return [isMatch ? { ...day, [FIELD_BY_OPTION[option]]: { unit, quantity } } : day];
            },
        ),
        queryCategorySamples: async (_type, { filter }) =>
            sleepSamples.filter((sample) => sample.endDate >= filter.date.startDate),
        queryWorkoutSamples: async () => workouts,
        ...overrides,
    };
}

function createSource(library) {
    return createHealthKitSource(async () => library);
}

async function readReadings(contents) {
    return (await createSource(createLibrary(contents)).readDays(DATE_RANGE)).readings;
}

function buildSample(start, end, fields) {
    return { startDate: new Date(start), endDate: new Date(end), ...fields };
}

function buildWorkout(startTime, endTime, durationMin) {
    return buildSample(`${TUESDAY}T${startTime}`, `${TUESDAY}T${endTime}`, {
        duration: { unit: 's', quantity: durationMin * 60 },
    });
}

test('requests read access only', async () => {
    const library = createLibrary();
    await createSource(library).requestAccess();
    expect(library.requestAuthorization).toHaveBeenCalledWith({ toRead: expect.any(Array) });
});

test('does not query before the permission prompt was answered', async () => {
    const library = createLibrary({ getRequestStatusForAuthorization: async () => 1 });
    expect(await createSource(library).readDays(DATE_RANGE)).toEqual({ status: 'denied' });
    expect(library.queryStatisticsCollectionForQuantity).not.toHaveBeenCalled();
});

test('is unavailable on a device without HealthKit', async () => {
    const source = createSource(createLibrary({ isHealthDataAvailable: () => false }));
    expect(await source.requestAccess()).toBe('unavailable');
});

test('a day without a quantity is missing, not zero', async () => {
    expect(await readReadings({})).toEqual([]);
});

test.each([
    ['steps', 'StepCount', 'cumulativeSum', 'count', 4200],
    ['kcalIn', 'DietaryEnergyConsumed', 'cumulativeSum', 'kcal', 2400],
    ['restingHr', 'RestingHeartRate', 'discreteAverage', 'count/min', 58],
    ['weightKg', 'BodyMass', 'mostRecent', 'kg', 82.4],
    ['waterMl', 'DietaryWater', 'cumulativeSum', 'mL', 1750],
])('%s is the daily statistic of %s', async (metric, type, option, unit, value) => {
    expect(await readReadings({ statistics: { [type]: [option, unit, value] } })).toEqual([
        { date: TUESDAY, metric, value },
    ]);
});

test('calories out is resting plus active energy', async () => {
    const statistics = {
        BasalEnergyBurned: ['cumulativeSum', 'kcal', 1900],
        ActiveEnergyBurned: ['cumulativeSum', 'kcal', 800],
    };
    expect(await readReadings({ statistics })).toEqual([
        { date: TUESDAY, metric: 'kcalOut', value: 2700 },
    ]);
});

test('active energy alone is not calories out', async () => {
    expect(
        await readReadings({ statistics: { ActiveEnergyBurned: ['cumulativeSum', 'kcal', 800] } }),
    ).toEqual([]);
});

test('sleep from Monday 23:00 to Tuesday 06:30, recorded by two devices, is 450 minutes on Tuesday', async () => {
    const sleepSamples = [
        buildSample(`${MONDAY}T23:00`, `${MONDAY}T23:40`, { value: SLEEP.core }),
        buildSample(`${MONDAY}T23:40`, `${TUESDAY}T06:30`, { value: SLEEP.deep }),
        buildSample(`${MONDAY}T23:50`, `${TUESDAY}T06:00`, { value: SLEEP.unspecified }),
    ];
    expect(await readReadings({ sleepSamples })).toEqual([
        { date: TUESDAY, metric: 'sleepMin', value: 450 },
    ]);
});

test('time in bed and time awake are not sleep', async () => {
    const sleepSamples = [
        buildSample(`${TUESDAY}T00:00`, `${TUESDAY}T08:00`, { value: SLEEP.inBed }),
        buildSample(`${TUESDAY}T01:00`, `${TUESDAY}T03:00`, { value: SLEEP.rem }),
        buildSample(`${TUESDAY}T03:00`, `${TUESDAY}T04:00`, { value: SLEEP.awake }),
    ];
    expect(await readReadings({ sleepSamples })).toEqual([
        { date: TUESDAY, metric: 'sleepMin', value: 120 },
    ]);
});

test.each([
    [
        'separate workouts add up',
        [buildWorkout('07:00', '07:30', 30), buildWorkout('18:00', '19:00', 60)],
        90,
    ],
    [
        'a workout recorded by two apps counts once',
        [buildWorkout('18:00', '19:00', 60), buildWorkout('18:05', '19:00', 55)],
        60,
    ],
    ['paused time is not workout time', [buildWorkout('18:00', '19:00', 45)], 45],
])('%s', async (_title, workouts, value) => {
    expect(await readReadings({ workouts })).toEqual([
        { date: TUESDAY, metric: 'workoutMin', value },
    ]);
});
