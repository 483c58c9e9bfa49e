/** The fields of a post that its author writes. */
import * as z from 'zod';
import { CATEGORIES } from './categories.js';
import { createTextSchema, idSchema, photoSchema, utcOffsetSchema } from './commonSchemas.js';
import { MUSIC_TRACK_IDS } from './musicTracks.js';
import { recipeSchema } from './recipeSchemas.js';
import { videoItemSchema } from './videoSchemas.js';

export const MAX_CAPTION_GRAPHEMES = 2200;
export const MAX_PHOTOS_PER_POST = 10;
export const MAX_TAGGED_MEMBERS = 20;

export const captionSchema = createTextSchema({ maxGraphemes: MAX_CAPTION_GRAPHEMES });

const recipe = recipeSchema.optional();
const photoItem = photoSchema.extend({ kind: z.literal('image'), recipe });
const datedPhotoItem = photoItem.extend({ date: z.iso.date() });
const videoItem = videoItemSchema.extend({ recipe });

const MEDIA_SCHEMAS = {
    photo: z
        .array(photoItem)
        .min(1, 'Choose a photo.')
        .max(MAX_PHOTOS_PER_POST, `A post holds up to ${MAX_PHOTOS_PER_POST} photos.`),
    reel: z.tuple([videoItem]),
    story: z.tuple([z.discriminatedUnion('kind', [photoItem, videoItem])]),
    // Before, after and the optional highlight reel.
    transformation: z.tuple([datedPhotoItem, datedPhotoItem, videoItem.optional()]),
};

const commonFields = {
    caption: captionSchema,
    category: z.enum(CATEGORIES).nullable(),
    gymId: idSchema.nullable(),
    taggedUserIds: z.array(idSchema).max(MAX_TAGGED_MEMBERS),
    collaboratorIds: z.array(idSchema).max(1).default([]),
    musicTrackId: z.enum(MUSIC_TRACK_IDS, 'That music is not available.').nullable(),
    tappedAt: z.int().min(0),
    utcOffsetMin: utcOffsetSchema,
};

export const postSchema = z.discriminatedUnion(
    'type',
    Object.entries(MEDIA_SCHEMAS).map(([type, media]) =>
        z.object({ type: z.literal(type), media, ...commonFields }),
    ),
);
