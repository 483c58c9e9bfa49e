/** Starts a draft from picked assets. Its `type` stays null until the member chooses one. */
import uuid from 'react-native-uuid';
import { MAX_PHOTOS_PER_POST } from '../../functions/domain/postSchemas.js';
import UserError from '../../functions/domain/UserError.js';
import { writeDraft } from './draftStorage.js';
import draftStore from './draftStore.js';
import importAssets from './importAssets.js';

export default async function createDraft(userId, assets) {
    if (assets.length > 1 && assets.some(({ kind }) => kind === 'video')) {
        throw new UserError(`Choose one video, or up to ${MAX_PHOTOS_PER_POST} photos.`);
    }
    const draft = {
        id: uuid.v4(),
        userId,
        type: null,
        items: await importAssets(userId, assets),
        caption: '',
        category: null,
        gym: null,
        taggedMembers: [],
        collaborator: null,
        musicTrackId: null,
        beforeDate: '',
        afterDate: '',
        updatedAt: Date.now(),
    };
    await writeDraft(draft);
    draftStore.setState(({ drafts }) => ({ drafts: { ...drafts, [draft.id]: draft } }));
    return draft;
}
