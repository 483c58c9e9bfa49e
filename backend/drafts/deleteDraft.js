/** Deletes a draft and its files. */
import { omit } from 'es-toolkit/object';
import { eraseDraft } from './draftStorage.js';
import draftStore from './draftStore.js';

export default async function deleteDraft(draft) {
    draftStore.setState(({ drafts }) => ({ drafts: omit(drafts, [draft.id]) }));
    await eraseDraft(draft);
}
