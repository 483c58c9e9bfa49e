/** What the app sends about a member's position. */
import * as z from 'zod';

/** A few fixed radii: a free choice would let a member bisect another's distance. */
export const NEARBY_RADII_KM = [1, 5, 10, 25, 50];

export const positionSchema = z.object({
    lat: z.number().min(-90).max(90),
    lng: z.number().min(-180).max(180),
});
