/** Reads and writes an account's units and the state of its health-store connection. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { attempt } from 'es-toolkit';
import * as z from 'zod';
import { DEFAULT_UNITS, UNIT_CHOICES } from '../units.js';
import { getSettingsKey } from './storageKeys.js';

const DEFAULT_SETTINGS = { v: 1, units: DEFAULT_UNITS, connection: 'off', syncedAt: null };

const settingsSchema = z.object({
    v: z.literal(DEFAULT_SETTINGS.v),
    units: z.object({
        weightKg: z.enum(UNIT_CHOICES.weightKg),
        waterMl: z.enum(UNIT_CHOICES.waterMl),
    }),
    connection: z.enum(['off', 'connected', 'empty', 'denied', 'unavailable', 'failed']),
    syncedAt: z.number().nullable(),
});

export async function readSettings(userId) {
    const text = await AsyncStorage.getItem(getSettingsKey(userId));
    const [, settings] = attempt(() => settingsSchema.parse(JSON.parse(text)));
    return settings ?? DEFAULT_SETTINGS;
}

export async function updateSettings(userId, changes) {
    const settings = { ...(await readSettings(userId)), ...changes };
    await AsyncStorage.setItem(getSettingsKey(userId), JSON.stringify(settings));
}
