/** Validates a draft, prepares its media and queues it as a post with the draft's id. */
import { toLocalDate } from '../../functions/domain/time.js';
import UserError from '../../functions/domain/UserError.js';
import preparePhoto from '../media/preparePhoto.js';
import enqueuePost from '../posts/enqueuePost.js';
import prepareVideo from '../video/prepareVideo.js';
import validateDraft from './validateDraft.js';

async function prepareItem(
    draft,
    { kind, uris, width, height, crop, recipe, trim, isMuted, slot },
) {
    if (!uris.source) throw new UserError('That file is no longer on this phone. Choose it again.');
    if (kind === 'video') {
        // Music replaces the video's own sound, so that sound is not uploaded.
        const options = { ...trim, crop, isMuted: isMuted || Boolean(draft.musicTrackId) };
        return { ...(await prepareVideo(uris.source, options)), recipe };
    }
    const photo = await preparePhoto({ uri: uris.source, width, height }, { crop });
    const date = { before: draft.beforeDate, after: draft.afterDate }[slot];
    return { ...photo, recipe, ...(date && { date }) };
}

export default async function publishDraft(draft) {
    const tappedAt = Date.now();
    const [[field, message] = []] = Object.entries(validateDraft(draft, toLocalDate(tappedAt)));
    if (message) throw new UserError(message, { field });

    const media = [];
    for (const item of draft.items) media.push(await prepareItem(draft, item));

    await enqueuePost({
        id: draft.id,
        type: draft.type,
        media,
        caption: draft.caption.trim(),
        category: draft.category,
        gymId: draft.gym?.id ?? null,
        taggedUserIds: draft.taggedMembers.map((member) => member.id),
        collaboratorIds: draft.collaborator ? [draft.collaborator.id] : [],
        musicTrackId: draft.musicTrackId,
        tappedAt,
    });
}
