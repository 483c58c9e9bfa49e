/** An uploaded video as its author describes it. The server measures the file itself. */
import * as z from 'zod';
import { idSchema, photoSchema } from './commonSchemas.js';

const MIN_CROP_FRACTION = 0.02;
const MAX_CROP_EDGE = 1.001;

const offsetSchema = z.number().min(0).max(1);
const extentSchema = z.number().min(MIN_CROP_FRACTION).max(MAX_CROP_EDGE);

/** A rectangle in 0-1 coordinates of the upright frame, allowing for rounding at the far edges. */
const cropSchema = z
    .object({ x: offsetSchema, y: offsetSchema, width: extentSchema, height: extentSchema })
    .refine(
        ({ x, y, width, height }) => Math.max(x + width, y + height) <= MAX_CROP_EDGE,
        'The crop is outside the video.',
    );

export const videoItemSchema = photoSchema.extend({
    kind: z.literal('video'),
    thumbnailId: idSchema.nullish(),
    durationSec: z.number().positive(),
    crop: cropSchema.nullish(),
});
