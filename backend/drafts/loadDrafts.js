/** Fills the draft store from the phone, unless it already holds this account's drafts. */
import { keyBy } from 'es-toolkit/array';
import { readDrafts } from './draftStorage.js';
import draftStore from './draftStore.js';

export default async function loadDrafts(userId) {
    const isLoaded = () => draftStore.getState().userId === userId;
    if (isLoaded()) return;
    const drafts = keyBy(await readDrafts(userId), (draft) => draft.id);
    if (!isLoaded()) draftStore.setState({ userId, drafts });
}
