/** The fields of a post that its author writes. */
import * as z from 'zod';
import { CATEGORIES } from './categories.js';
import { createTextSchema, idSchema, photoSchema, utcOffsetSchema } from './commonSchemas.js';

export const MAX_CAPTION_GRAPHEMES = 2200;
export const MAX_PHOTOS_PER_POST = 10;

export const captionSchema = createTextSchema({ maxGraphemes: MAX_CAPTION_GRAPHEMES });

export const postSchema = z.object({
    type: z.literal('photo'),
    media: z
        .array(photoSchema.extend({ kind: z.literal('image') }))
        .min(1, 'Choose a photo.')
        .max(MAX_PHOTOS_PER_POST, `A post holds up to ${MAX_PHOTOS_PER_POST} photos.`),
    caption: captionSchema,
    category: z.enum(CATEGORIES).nullable(),
    gymId: idSchema.nullable(),
    tappedAt: z.int().min(0),
    utcOffsetMin: utcOffsetSchema,
});
