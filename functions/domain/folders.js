/** The name and cover of a Saved folder. */
import { createTextSchema } from './commonSchemas.js';

export const MAX_FOLDER_NAME_GRAPHEMES = 40;

const nameSchema = createTextSchema({
    maxGraphemes: MAX_FOLDER_NAME_GRAPHEMES,
    requiredMessage: 'Give the folder a name.',
});

const normalizeName = (name) => name.normalize().toLowerCase();

/** @param takenNames The names of the member's other folders. */
export function createFolderNameSchema(takenNames) {
    return nameSchema.refine(
        (name) => !takenNames.map(normalizeName).includes(normalizeName(name)),
        'You already have a folder with this name.',
    );
}

/** A transformation is shown by its after photo, and any other post by its first item. */
export function toFolderCover({ id, type, media }) {
    return { postId: id, item: media[type === 'transformation' ? 1 : 0] };
}
