/**
 * Creates the HealthSource of this device. A HealthSource is read-only and has:
 * - `name`: the store's name as members know it.
 * - `requestAccess()`: may prompt; resolves to 'granted', 'denied' or 'unavailable'.
 * - `readDays({ startDate, endDate })`: never prompts; resolves to `{ status }` and, when granted,
 *   the `metrics` known to be readable and their `readings`, `{ date, metric, value }` per local day.
 * - `openSettings()`, optional: opens the screen where the member changes access.
 */
import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';
import createHealthConnectSource from './sources/createHealthConnectSource.js';
import createHealthKitSource from './sources/createHealthKitSource.js';

const UNAVAILABLE_SOURCE = {
    name: 'your health app',
    requestAccess: async () => 'unavailable',
    readDays: async () => ({ status: 'unavailable' }),
};

export default function createHealthSource() {
    // Both libraries throw on import without their native module, which Expo Go does not have.
    if (Platform.OS === 'web' || isRunningInExpoGo()) {
        return UNAVAILABLE_SOURCE;
    }
    return Platform.OS === 'ios'
        ? createHealthKitSource(() => import('@kingstinct/react-native-healthkit'))
        : createHealthConnectSource(() => import('react-native-health-connect'));
}
