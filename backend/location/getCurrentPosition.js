/** Reads the device's position once, in the foreground. */
import { TimeoutError } from 'es-toolkit/error';
import { withTimeout } from 'es-toolkit/promise';
import * as Location from 'expo-location';
import UserError from '../../functions/domain/UserError.js';

const TIMEOUT_MS = 15_000;
// Without maximumAge a browser returns its cached fix.
const POSITION_OPTIONS = { accuracy: Location.Accuracy.High, maximumAge: 0 };
const TIMEOUT_MESSAGE =
    'Finding your location took too long. Move near a window or turn on Wi-Fi, and try again.';
const UNAVAILABLE_MESSAGE = "We couldn't find your location. Check that it's on and try again.";

/**
 * Resolves with `{ lat, lng, accuracyM }`. Rejects with a UserError coded 'permission-denied' or
 * 'unavailable'.
 * @param canPrompt Whether the system may ask for permission, or on Android to turn location on.
 */
export default async function getCurrentPosition({ canPrompt = true } = {}) {
    const { status } = canPrompt
        ? await Location.requestForegroundPermissionsAsync()
        : await Location.getForegroundPermissionsAsync();
    if (status !== 'granted') {
        throw new UserError("Liftfolk isn't allowed to use your location.", {
            code: 'permission-denied',
        });
    }
    try {
        const options = { ...POSITION_OPTIONS, mayShowUserSettingsDialog: canPrompt };
        const readPosition = () => Location.getCurrentPositionAsync(options);
        const { coords } = await withTimeout(readPosition, TIMEOUT_MS);
        return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy };
    } catch (cause) {
        const message = cause instanceof TimeoutError ? TIMEOUT_MESSAGE : UNAVAILABLE_MESSAGE;
        throw new UserError(message, { code: 'unavailable', cause });
    }
}
