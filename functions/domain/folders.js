/** The name and cover of a Saved folder. */
import { createTextSchema } from './commonSchemas.js';

export const MAX_FOLDER_NAME_GRAPHEMES = 40;

export const folderNameSchema = createTextSchema({
    maxGraphemes: MAX_FOLDER_NAME_GRAPHEMES,
    requiredMessage: 'Give the folder a name.',
});

/** Reduces a post to the fields that its thumbnail needs. */
export function toFolderCover({ id, type, media }) {
    return { id, type, media };
}
