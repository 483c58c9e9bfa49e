/** The rules of a check-in, shared by the app and the server. */
import { getDistance } from 'geolib';
import * as z from 'zod';
import { CATEGORIES } from './categories.js';
import { HOUR_MS, MINUTE_MS } from './time.js';
import UserError from './UserError.js';

export const CHECK_IN_RADIUS_M = 300;
export const CHECK_IN_DURATION_MS = 2 * HOUR_MS;
export const SPOT_REQUEST_DURATION_MS = 15 * MINUTE_MS;
/** A fix with a larger error radius is reported to the member as inaccurate. */
export const MAX_ACCURACY_M = 100;

export const checkInDetailsSchema = z.object({
    category: z.enum(CATEGORIES).nullable().default(null),
    isFriendsOnly: z.boolean().default(false),
});

function formatDistance(distanceM) {
    if (distanceM < 1000) return `${Math.round(distanceM)} m`;
    return `${(distanceM / 1000).toLocaleString('en', { maximumFractionDigits: 1 })} km`;
}

/** Throws a UserError that states the distance unless `position` is within the gym's radius. */
export function requireAtGym(position, gym) {
    const distanceM = getDistance(position, gym);
    if (distanceM <= CHECK_IN_RADIUS_M) return;

    const { accuracyM } = position;
    if (accuracyM > MAX_ACCURACY_M && distanceM - accuracyM <= CHECK_IN_RADIUS_M) {
        throw new UserError(
            `Your location is only accurate to ${formatDistance(accuracyM)}, so we can't tell that you're at ${gym.name}. Turn on precise location or move near a window.`,
        );
    }
    throw new UserError(
        `You're ${formatDistance(distanceM)} from ${gym.name}. Get within ${CHECK_IN_RADIUS_M} m to check in.`,
    );
}

export function isCheckInOpen(checkIn, now) {
    return Boolean(checkIn) && !checkIn.endedAt && now < checkIn.at + CHECK_IN_DURATION_MS;
}

export function isSpotRequested(checkIn, now) {
    return checkIn.spotExpiresAt > now;
}
