/** What a member enters to sign up, and to set up or edit a profile. */
import * as z from 'zod';
import { createTextSchema, idSchema, photoSchema, utcOffsetSchema } from './commonSchemas.js';
import { gymSchema } from './gymSchemas.js';

export const SELECTABLE_ACCOUNT_TYPES = ['member', 'trainer', 'gym'];
export const MAX_BIO_GRAPHEMES = 150;
export const HANDLE_TAKEN_MESSAGE = 'That handle is taken.';

const EARLIEST_BIRTH_DATE = '1900-01-01';
const HANDLE_LENGTH_MESSAGE = 'A handle has 3 to 24 characters.';
const INVALID_HANDLE_CHARACTER = /[^a-z0-9._]/u;

function describeInvalidHandle({ input }) {
    const [character] = input.match(INVALID_HANDLE_CHARACTER);
    const subject = character === ' ' ? 'A space' : `"${character}"`;
    return `${subject} can't be used. Use Latin letters a–z, digits, dots and underscores.`;
}

export const handleSchema = z
    .string()
    .trim()
    .toLowerCase()
    .overwrite((handle) => handle.replace(/^@/, ''))
    .min(3, HANDLE_LENGTH_MESSAGE)
    .max(24, HANDLE_LENGTH_MESSAGE)
    .refine((handle) => !INVALID_HANDLE_CHARACTER.test(handle), { error: describeInvalidHandle });

export const nameSchema = createTextSchema({
    maxGraphemes: 50,
    requiredMessage: 'Enter your name.',
});

export const registrationSchema = z.object({
    birthDate: z.iso
        .date('Enter your date of birth.')
        .refine((date) => date >= EARLIEST_BIRTH_DATE, 'Check the year of your birth date.'),
    acceptsRules: z.literal(true, 'Accept the community rules to join.'),
    utcOffsetMin: utcOffsetSchema,
});

export const profileSetupSchema = z
    .object({
        handle: handleSchema,
        name: nameSchema,
        type: z.enum(SELECTABLE_ACCOUNT_TYPES, 'Choose member, trainer or gym.'),
        photo: photoSchema.nullable().default(null),
        homeGymId: idSchema.nullable().default(null),
        gym: gymSchema.nullable().default(null),
    })
    .refine(({ type, gym }) => type !== 'gym' || gym !== null, {
        path: ['gym'],
        error: "Enter your gym's details.",
    });

/** An omitted `photo` keeps the current one; null removes it. */
export const profileEditSchema = z.object({
    handle: handleSchema,
    name: nameSchema,
    bio: createTextSchema({ maxGraphemes: MAX_BIO_GRAPHEMES }),
    photo: photoSchema.nullish(),
    homeGymId: idSchema.nullable(),
});
