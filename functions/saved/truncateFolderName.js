/** Trigger: enforces the grapheme limit, which the rules cannot count, without losing any save. */
import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import { MAX_FOLDER_NAME_GRAPHEMES } from '../domain/folders.js';
import { db } from '../runtime/firebase.js';

export default async function truncateFolderName({ ref, after }) {
    if (!after || countGraphemes(after.name) <= MAX_FOLDER_NAME_GRAPHEMES) return;

    const name = [...splitGraphemes(after.name)].slice(0, MAX_FOLDER_NAME_GRAPHEMES).join('');
    await db.runTransaction(async (transaction) => {
        const folder = await transaction.get(ref);
        if (folder.get('name') === after.name) transaction.update(ref, { name });
    });
}
