/** What a member enters in their Dating Profile. */
import { uniq } from 'es-toolkit/array';
import * as z from 'zod';
import { MIN_AGE } from './age.js';
import { createTextSchema } from './commonSchemas.js';
import { GENDERS, INTENTS } from './dating.js';
import { NEARBY_RADII_KM } from './locationSchemas.js';

export const MAX_DATING_PHOTOS = 6;
export const MAX_DATING_BIO_GRAPHEMES = 200;
export const MAX_DATING_AGE = 120;

const AGE_MESSAGE = `Enter an age from ${MIN_AGE} to ${MAX_DATING_AGE}.`;

const ageSchema = z.coerce
    .number(AGE_MESSAGE)
    .int(AGE_MESSAGE)
    .min(MIN_AGE, AGE_MESSAGE)
    .max(MAX_DATING_AGE, AGE_MESSAGE);

/** @param photoSchema The form holds local files, and the server takes photo references. */
export function createDatingProfileSchema(photoSchema) {
    return z
        .object({
            enabled: z.boolean().optional(),
            photos: z
                .array(photoSchema)
                .min(1, 'Add at least one photo.')
                .max(MAX_DATING_PHOTOS, `Use at most ${MAX_DATING_PHOTOS} photos.`),
            bio: createTextSchema({ maxGraphemes: MAX_DATING_BIO_GRAPHEMES }),
            gender: z.enum(GENDERS, 'Choose your gender.'),
            interestedIn: z.array(z.enum(GENDERS)).min(1, 'Choose at least one.').transform(uniq),
            intent: z.enum(INTENTS, "Choose what you're looking for."),
            minAge: ageSchema,
            maxAge: ageSchema,
            maxKm: z.literal(NEARBY_RADII_KM, 'Choose a distance.'),
            isHiddenFromGym: z.boolean(),
        })
        .refine(({ minAge, maxAge }) => minAge <= maxAge, {
            path: ['maxAge'],
            error: "This can't be below the youngest age.",
        });
}
