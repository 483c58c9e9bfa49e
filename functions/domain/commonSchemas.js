/** Building blocks for the schemas that forms and the server share. */
import { countGraphemes } from 'unicode-segmenter/grapheme';
import * as z from 'zod';
import { ID_PATTERN } from './records.js';

/** Bounds stacked combining marks. The rules apply the same factor to their size caps. */
const MAX_CODE_UNITS_PER_GRAPHEME = 16;
const MAX_PIXELS = 8192;

export const idSchema = z.string().regex(ID_PATTERN, 'That link is not valid.');

export const utcOffsetSchema = z
    .int()
    .min(-12 * 60)
    .max(14 * 60);

export const photoSchema = z.object({
    id: idSchema,
    thumbnailId: idSchema,
    width: z.int().min(1).max(MAX_PIXELS),
    height: z.int().min(1).max(MAX_PIXELS),
});

const timestampSchema = z.object({
    seconds: z.int().min(0).max(1e11),
    nanoseconds: z.int().min(0).lt(1e9),
});

/** The position after a page's last document: its sort value and its id. */
export const cursorSchema = z
    .object({ value: z.union([z.number(), z.string().max(200), timestampSchema]), id: idSchema })
    .nullish();

/** Creates a schema for trimmed text whose length is counted in graphemes. */
export function createTextSchema({ maxGraphemes, requiredMessage }) {
    const tooLongMessage = `Use at most ${maxGraphemes.toLocaleString('en')} characters.`;
    return z
        .string()
        .trim()
        .min(requiredMessage ? 1 : 0, requiredMessage)
        .max(maxGraphemes * MAX_CODE_UNITS_PER_GRAPHEME, { error: tooLongMessage, abort: true })
        .refine((text) => countGraphemes(text) <= maxGraphemes, tooLongMessage);
}
