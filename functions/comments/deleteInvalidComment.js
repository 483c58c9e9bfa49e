/** Trigger: enforces the grapheme limit, which the rules cannot count. */
import { commentTextSchema } from '../domain/commentSchemas.js';

export default async function deleteInvalidComment({ ref, after }) {
    if (after && !commentTextSchema.safeParse(after.text).success) await ref.delete();
}
