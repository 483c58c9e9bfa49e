/** What a trainer enters in the Trainer Profile Editor. */
import { uniq, uniqBy } from 'es-toolkit/array';
import * as z from 'zod';
import { createTextSchema, idSchema } from './commonSchemas.js';
import { toSearchWords } from './searchTerms.js';

export const MAX_SPECIALTIES = 8;
export const MAX_AFFILIATIONS = 5;
/** How long a trainer cannot link a gym after it removed them. */
export const RELINK_DELAY_DAYS = 30;
const MAX_SPECIALTY_GRAPHEMES = 24;
const SPECIALTY_REQUIRED_MESSAGE = 'Enter a specialty, such as Strongman.';

/** Specialties with equal keys differ only in case, accents or punctuation. */
export function getSpecialtyKey(specialty) {
    return toSearchWords(specialty).join('');
}

export const specialtySchema = createTextSchema({
    maxGraphemes: MAX_SPECIALTY_GRAPHEMES,
    requiredMessage: SPECIALTY_REQUIRED_MESSAGE,
})
    .overwrite((specialty) => specialty.replace(/^#\s*/, '').replace(/\s+/g, ' '))
    .refine((specialty) => getSpecialtyKey(specialty) !== '', SPECIALTY_REQUIRED_MESSAGE);

export const trainerProfileSchema = z.object({
    specialties: z
        .array(specialtySchema)
        .max(MAX_SPECIALTIES, `Choose up to ${MAX_SPECIALTIES} specialties.`)
        .overwrite((specialties) => uniqBy(specialties, getSpecialtyKey)),
    affiliationGymIds: z
        .array(idSchema)
        .max(MAX_AFFILIATIONS, `Link up to ${MAX_AFFILIATIONS} gyms.`)
        .overwrite(uniq),
});
