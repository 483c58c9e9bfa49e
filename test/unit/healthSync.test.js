import AsyncStorage from '@react-native-async-storage/async-storage';
import addWater from '../../backend/health/addWater.js';
import connectHealth from '../../backend/health/connectHealth.js';
import { getValue } from '../../backend/health/dailyValues.js';
import deleteEntry from '../../backend/health/deleteEntry.js';
import disconnectHealth from '../../backend/health/disconnectHealth.js';
import eraseHealthData from '../../backend/health/eraseHealthData.js';
import eraseSyncedEntries from '../../backend/health/eraseSyncedEntries.js';
import loadHealth from '../../backend/health/loadHealth.js';
import { METRICS } from '../../backend/health/metrics.js';
import saveEntry from '../../backend/health/saveEntry.js';
import syncHealth from '../../backend/health/syncHealth.js';

const USER_ID = 'ana';
const TODAY = '2026-06-09';
const STEPS = { date: TODAY, metric: 'steps', value: 4200 };

function createSource(readings, overrides) {
    return {
        requestAccess: async () => 'granted',
        readDays: jest.fn(async () => ({
            status: 'granted',
            metrics: METRICS,
            readings,
            ...overrides,
        })),
    };
}

function setToday(date) {
    jest.spyOn(Date, 'now').mockReturnValue(new Date(`${date}T12:00`).getTime());
}

async function loadValue({ date, metric }) {
    return getValue((await loadHealth(USER_ID, ['2026-05', '2026-06'])).days, date, metric);
}

async function loadConnection() {
    return (await loadHealth(USER_ID, [])).connection;
}

beforeEach(async () => {
    setToday(TODAY);
    await AsyncStorage.clear();
});

describe('connecting', () => {
    test('reads the last 30 days', async () => {
        const source = createSource([STEPS]);
        await connectHealth(USER_ID, source);
        expect(source.readDays).toHaveBeenCalledWith({ startDate: '2026-05-11', endDate: TODAY });
    });

    test.each(['denied', 'unavailable'])('records a store that is %s', async (status) => {
        await connectHealth(USER_ID, { requestAccess: async () => status });
        expect(await loadConnection()).toBe(status);
    });

    test('flags a store that returns nothing', async () => {
        expect(await connectHealth(USER_ID, createSource([]))).toBe('empty');
    });

    test('drops an impossible synced value', async () => {
        const weight = { date: TODAY, metric: 'weightKg', value: 824 };
        await connectHealth(USER_ID, createSource([weight]));
        expect(await loadValue(weight)).toBeNull();
    });
});

describe('a connected account', () => {
    beforeEach(() => connectHealth(USER_ID, createSource([STEPS])));

    test('shows the store total after a second sync', async () => {
        await syncHealth(USER_ID, createSource([STEPS]));
        expect(await loadValue(STEPS)).toBe(4200);
    });

    test('keeps a manual value over later syncs', async () => {
        await saveEntry(USER_ID, { ...STEPS, value: 9000 });
        await syncHealth(USER_ID, createSource([{ ...STEPS, value: 5000 }]));
        expect(await loadValue(STEPS)).toBe(9000);
    });

    test('shows the synced value again when the manual one is deleted', async () => {
        await saveEntry(USER_ID, { ...STEPS, value: 9000 });
        await deleteEntry(USER_ID, STEPS);
        expect(await loadValue(STEPS)).toBe(4200);
    });

    test('adds quick water to the synced total', async () => {
        const water = { date: TODAY, metric: 'waterMl', value: 1500 };
        await syncHealth(USER_ID, createSource([water]));
        await addWater(USER_ID, { date: TODAY, volumeMl: 250 });
        expect(await loadValue(water)).toBe(1750);
    });

    test('drops a value that was deleted from the store', async () => {
        await syncHealth(USER_ID, createSource([]));
        expect(await loadValue(STEPS)).toBeNull();
    });

    test('keeps the values of a metric that is no longer readable', async () => {
        await syncHealth(USER_ID, createSource([], { metrics: ['weightKg'] }));
        expect(await loadValue(STEPS)).toBe(4200);
    });

    test('records a failed read and keeps its values', async () => {
        await syncHealth(USER_ID, { readDays: () => Promise.reject(new Error('Rate limited')) });
        expect(await loadConnection()).toBe('failed');
        expect(await loadValue(STEPS)).toBe(4200);
    });

    test('reconnects by itself when access is granted again', async () => {
        await syncHealth(USER_ID, createSource([], { status: 'denied' }));
        await syncHealth(USER_ID, createSource([STEPS]));
        expect(await loadConnection()).toBe('connected');
    });

    test.each([
        ['3 days on the same day', TODAY, '2026-06-07'],
        ['30 days on a new day', '2026-06-10', '2026-05-12'],
    ])('syncs %s', async (_title, endDate, startDate) => {
        const source = createSource([STEPS]);
        setToday(endDate);
        await syncHealth(USER_ID, source);
        expect(source.readDays).toHaveBeenCalledWith({ startDate, endDate });
    });

    test('keeps synced values that are older than the synced range', async () => {
        setToday('2026-07-20');
        await syncHealth(USER_ID, createSource([]));
        expect(await loadValue(STEPS)).toBe(4200);
    });

    test('does not read the store after disconnecting', async () => {
        const source = createSource([STEPS]);
        await disconnectHealth(USER_ID);
        await syncHealth(USER_ID, source);
        expect(source.readDays).not.toHaveBeenCalled();
    });

    test('erases synced values and keeps manual ones', async () => {
        const weight = { date: TODAY, metric: 'weightKg', value: 80 };
        await saveEntry(USER_ID, weight);
        await eraseSyncedEntries(USER_ID);
        expect([await loadValue(STEPS), await loadValue(weight)]).toEqual([null, 80]);
    });

    test('stores nothing from a sync that outlasts the deletion of the account', async () => {
        async function readDays() {
            await eraseHealthData(USER_ID);
            return createSource([STEPS]).readDays();
        }
        await syncHealth(USER_ID, { readDays });
        expect(await AsyncStorage.getAllKeys()).toEqual([]);
    });
});
