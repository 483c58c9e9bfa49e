/** The schema of a Saved folder's name. */
import { createTextSchema } from './commonSchemas.js';
import { MAX_FOLDER_NAME_GRAPHEMES } from './folders.js';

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
