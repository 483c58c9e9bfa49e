/** A media item's recipe: the filter and text overlays that are drawn over it when it is shown. */
import * as z from 'zod';
import { createTextSchema } from './commonSchemas.js';
import { FILTER_IDS } from './filterIds.js';

export const RECIPE_VERSION = 1;
export const MAX_TEXTS_PER_ITEM = 5;
export const MAX_TEXT_GRAPHEMES = 100;
/** Font sizes, as fractions of the item's width. */
export const MIN_TEXT_SIZE = 0.04;
export const MAX_TEXT_SIZE = 0.2;

export const TEXT_COLOR_IDS = [
    'white',
    'black',
    'blue',
    'green',
    'yellow',
    'orange',
    'red',
    'purple',
];

export const EMPTY_RECIPE = { v: RECIPE_VERSION, filterId: 'original', texts: [] };

export const overlayTextSchema = createTextSchema({
    maxGraphemes: MAX_TEXT_GRAPHEMES,
    requiredMessage: 'Type some text.',
});

const fractionSchema = z.number().min(0).max(1);

const overlaySchema = z.object({
    text: overlayTextSchema,
    x: fractionSchema,
    y: fractionSchema,
    size: z.number().min(MIN_TEXT_SIZE).max(MAX_TEXT_SIZE),
    colorId: z.enum(TEXT_COLOR_IDS),
    hasBackground: z.boolean(),
});

export const recipeSchema = z.object({
    v: z.literal(RECIPE_VERSION),
    filterId: z.enum(FILTER_IDS),
    texts: z.array(overlaySchema).max(MAX_TEXTS_PER_ITEM),
});
