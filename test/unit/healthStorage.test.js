import AsyncStorage from '@react-native-async-storage/async-storage';
import addWater from '../../backend/health/addWater.js';
import { getValue } from '../../backend/health/dailyValues.js';
import eraseHealthData from '../../backend/health/eraseHealthData.js';
import loadHealth from '../../backend/health/loadHealth.js';
import resetMonth from '../../backend/health/resetMonth.js';
import saveEntry from '../../backend/health/saveEntry.js';
import saveUnit from '../../backend/health/saveUnit.js';
import { getMonthKey } from '../../backend/health/storage/storageKeys.js';

const MONTHS = ['2026-05', '2026-06'];
const MAY_ENTRY = { date: '2026-05-31', metric: 'weightKg', value: 81 };
const JUNE_ENTRY = { date: '2026-06-09', metric: 'weightKg', value: 80 };
const JUNE_KEY = getMonthKey('ana', '2026-06');

async function loadValue(userId, { date, metric }) {
    return getValue((await loadHealth(userId, MONTHS)).days, date, metric);
}

beforeEach(() => AsyncStorage.clear());

test('version 1 of the stored format stays readable', async () => {
    await AsyncStorage.setItem(
        'account:ana:health:month:2026-06',
        '{"v":1,"rows":[["2026-06-09","weightKg","manual",80,1781000000000]]}',
    );
    expect(await loadValue('ana', JUNE_ENTRY)).toBe(80);
});

test('a second entry for the same date and metric replaces the first', async () => {
    await saveEntry('ana', JUNE_ENTRY);
    await saveEntry('ana', { ...JUNE_ENTRY, value: 79 });
    expect(await loadValue('ana', JUNE_ENTRY)).toBe(79);
});

test('changing the date of an entry moves it', async () => {
    await saveEntry('ana', MAY_ENTRY);
    await saveEntry('ana', { ...JUNE_ENTRY, previousDate: MAY_ENTRY.date });
    expect(Object.keys((await loadHealth('ana', MONTHS)).days)).toEqual([JUNE_ENTRY.date]);
});

test('another account on the same phone reads none of the entries', async () => {
    await saveEntry('ana', JUNE_ENTRY);
    expect(await loadValue('mo', JUNE_ENTRY)).toBeNull();
});

test('erasing an account removes all of its keys and no others', async () => {
    await saveEntry('ana', MAY_ENTRY);
    await saveEntry('ana', JUNE_ENTRY);
    await saveUnit('ana', { metric: 'weightKg', unitId: 'lb' });
    await saveEntry('anabel', JUNE_ENTRY);
    await eraseHealthData('ana');
    expect(await AsyncStorage.getAllKeys()).toEqual([getMonthKey('anabel', '2026-06')]);
});

test('concurrent water additions all count', async () => {
    const glass = { date: JUNE_ENTRY.date, volumeMl: 250 };
    await Promise.all([addWater('ana', glass), addWater('ana', glass), addWater('ana', glass)]);
    expect(await loadValue('ana', { date: glass.date, metric: 'waterMl' })).toBe(750);
});

test('a water addition past the daily maximum is refused with the range', async () => {
    await saveEntry('ana', { date: JUNE_ENTRY.date, metric: 'waterMl', value: 19_900 });
    await expect(addWater('ana', { date: JUNE_ENTRY.date, volumeMl: 250 })).rejects.toThrow(
        '0 to 20,000 ml',
    );
});

test('a failed write is reported and keeps the stored value', async () => {
    await saveEntry('ana', JUNE_ENTRY);
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await expect(saveEntry('ana', { ...JUNE_ENTRY, value: 79 })).rejects.toThrow(
        'could not be saved',
    );
    expect(await loadValue('ana', JUNE_ENTRY)).toBe(80);
});

test('resetting a readable month keeps its entries', async () => {
    await saveEntry('ana', JUNE_ENTRY);
    await resetMonth('ana', '2026-06');
    expect(await loadValue('ana', JUNE_ENTRY)).toBe(80);
});

describe.each([
    ['truncated JSON', '{"v":1,"rows":[["2026-06'],
    ['a newer version', '{"v":2,"rows":[]}'],
])('a month that holds %s', (_title, storedText) => {
    beforeEach(() => AsyncStorage.setItem(JUNE_KEY, storedText));

    test('is reported', async () => {
        expect((await loadHealth('ana', MONTHS)).unreadableMonths).toEqual(['2026-06']);
    });

    test('leaves other months usable', async () => {
        await saveEntry('ana', MAY_ENTRY);
        expect(await loadValue('ana', MAY_ENTRY)).toBe(81);
    });

    test('is not overwritten by a save', async () => {
        await expect(saveEntry('ana', JUNE_ENTRY)).rejects.toThrow('June 2026');
        expect(await AsyncStorage.getItem(JUNE_KEY)).toBe(storedText);
    });

    test('takes entries again after a reset', async () => {
        await resetMonth('ana', '2026-06');
        await saveEntry('ana', JUNE_ENTRY);
        expect(await loadValue('ana', JUNE_ENTRY)).toBe(80);
    });
});
