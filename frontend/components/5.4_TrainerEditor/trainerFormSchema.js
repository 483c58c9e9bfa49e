/** Validates the Trainer Profile Editor. A specialty that was typed but not added is saved too. */
import { compact } from 'es-toolkit/array';
import * as z from 'zod';
import { specialtySchema, trainerProfileSchema } from '../../../functions/domain/trainerSchemas.js';

const emptyToUndefined = (text) => text.trim() || undefined;

export default trainerProfileSchema
    .extend({ newSpecialty: z.preprocess(emptyToUndefined, specialtySchema.optional()) })
    .transform(({ specialties, newSpecialty, affiliationGymIds }) => ({
        specialties: compact([...specialties, newSpecialty]),
        affiliationGymIds,
    }))
    .pipe(trainerProfileSchema);
