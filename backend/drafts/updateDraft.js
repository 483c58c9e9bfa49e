/** Merges changes into a draft and stores it. `changes` is an object or a function of the draft. */
import { memoize, noop, throttle } from 'es-toolkit/function';
import { writeDraft } from './draftStorage.js';
import draftStore from './draftStore.js';

// A drag changes the draft on every frame.
const SAVE_INTERVAL_MS = 200;

function saveDraft(draftId) {
    const draft = draftStore.getState().drafts[draftId];
    // If the write fails, the draft stays in memory and the next change writes it again.
    if (draft) writeDraft(draft).catch(noop);
}

const getThrottledSave = memoize((draftId) => throttle(() => saveDraft(draftId), SAVE_INTERVAL_MS));

export default function updateDraft(draftId, changes) {
    const { drafts } = draftStore.getState();
    const draft = drafts[draftId];
    if (!draft) return;

    const fields = typeof changes === 'function' ? changes(draft) : changes;
    const updated = { ...draft, ...fields, updatedAt: Date.now() };
    draftStore.setState({ drafts: { ...drafts, [draftId]: updated } });
    getThrottledSave(draftId)();
}
