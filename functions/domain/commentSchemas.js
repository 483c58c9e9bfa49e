/** The text of a comment. */
import { createTextSchema } from './commonSchemas.js';

export const MAX_COMMENT_GRAPHEMES = 500;

export const commentTextSchema = createTextSchema({
    maxGraphemes: MAX_COMMENT_GRAPHEMES,
    requiredMessage: 'Write a comment first.',
});
