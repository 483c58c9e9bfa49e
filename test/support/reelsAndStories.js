/** Publishes reels and stories, and records views, as the app does. */
import { once } from 'es-toolkit';
import { joinIds } from '../../functions/domain/records.js';
import { uploadImage, uploadMedia } from './media.js';
import { createDocument } from './members.js';
import { publishPost } from './posts.js';
import { generateClip } from './video.js';

const getDefaultClip = once(() => generateClip({ durationSec: 2 }));

/** Resolves with a pending video item. Its stated size and length are always the same. */
export async function uploadVideo(member, bytes) {
    const type = { kind: 'video', contentType: 'video/mp4' };
    const id = await uploadMedia(member, bytes ?? (await getDefaultClip()), type);
    return { id, thumbnailId: null, kind: 'video', width: 90, height: 160, durationSec: 2 };
}

export async function publishReel(member, overrides = {}) {
    const media = overrides.media ?? [await uploadVideo(member)];
    return publishPost(member, { type: 'reel', ...overrides, media });
}

export async function publishStory(member, overrides = {}) {
    const size = { width: 180, height: 320 };
    const media = overrides.media ?? [{ ...(await uploadImage(member, size)), kind: 'image' }];
    return publishPost(member, { type: 'story', ...overrides, media });
}

export function viewStory(member, story) {
    const view = { postId: story.id, userId: member.id };
    return createDocument(member, `storyViews/${joinIds(story.id, member.id)}`, view);
}
