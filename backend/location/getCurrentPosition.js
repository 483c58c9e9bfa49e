/** Reads the device's position once, in the foreground, asking for permission if needed. */
import { withTimeout } from 'es-toolkit/promise';
import * as Location from 'expo-location';
import UserError from '../../functions/domain/UserError.js';

const TIMEOUT_MS = 15_000;
// Without maximumAge a browser returns its cached fix.
const POSITION_OPTIONS = { accuracy: Location.Accuracy.High, maximumAge: 0 };

/** Resolves with `{ lat, lng, accuracyM }`. A refusal is a UserError coded 'permission-denied'. */
export default async function getCurrentPosition() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) {
        throw new UserError("Liftfolk isn't allowed to use your location.", {
            code: 'permission-denied',
        });
    }
    try {
        const readPosition = () => Location.getCurrentPositionAsync(POSITION_OPTIONS);
        const { coords } = await withTimeout(readPosition, TIMEOUT_MS);
        return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy };
    } catch (cause) {
        throw new UserError("We couldn't find your location. Check that it's on and try again.", {
            code: 'unavailable',
            cause,
        });
    }
}
