/** Returns what stops a draft from being published, as messages by field. Empty if nothing does. */
import { pickBy } from 'es-toolkit/object';
import * as z from 'zod';
import { captionSchema } from '../../functions/domain/postSchemas.js';
import { createTransformationDatesSchema } from '../../functions/domain/transformations.js';
import { getTrimError } from '../../functions/domain/videoTrim.js';

export function validateTransformation(draft, today) {
    const hasSlot = (slot) => draft.items.some((item) => item.slot === slot);
    const { error } = createTransformationDatesSchema(today).safeParse(draft);
    const dateErrors = error ? z.flattenError(error).fieldErrors : {};
    const errors = {
        photos: !(hasSlot('before') && hasSlot('after')) && 'Add a before and an after photo.',
        beforeDate: dateErrors.beforeDate?.[0],
        afterDate: dateErrors.afterDate?.[0],
    };
    return pickBy(errors, Boolean);
}

export default function validateDraft(draft, today) {
    const video = draft.items.find(({ kind }) => kind === 'video');
    const errors = {
        ...(draft.type === 'transformation' && validateTransformation(draft, today)),
        trim: video && getTrimError(video.trim),
        caption: captionSchema.safeParse(draft.caption).error?.issues[0].message,
    };
    return pickBy(errors, Boolean);
}
