/** Writes posts, likes and comments as the app does. */
import { randomUUID } from 'node:crypto';
import buildPendingPost from '../../dev/seed/buildPendingPost.js';
import { joinIds } from '../../functions/domain/records.js';
import { waitForDeletion, waitForDocument } from './admin.js';
import { getServerTime } from './clock.js';
import { uploadImage } from './media.js';
import { createDocument } from './members.js';

/** Writes a pending post. Resolves with the stored post once it is published or rejected. */
export async function submitPost(member, { id = randomUUID(), ...overrides } = {}) {
    const media = overrides.media ?? [{ ...(await uploadImage(member)), kind: 'image' }];
    const fields = { media, tappedAt: await getServerTime(), ...overrides };
    await createDocument(member, `posts/${id}`, buildPendingPost(member, fields));
    const post = await waitForDocument(`posts/${id}`, ({ state }) => state !== 'pending');
    return { id, ...post };
}

/** Publishes a post and waits until followers' timelines have it. Resolves with the post. */
export async function publishPost(member, overrides) {
    const post = await submitPost(member, overrides);
    if (post.state !== 'published') {
        throw new Error(`Post ${post.id} is ${post.state}: ${post.rejectionReason}`);
    }
    await waitForDeletion(`fanOutJobs/${post.id}`);
    return post;
}

export function likePost(member, post) {
    const like = { postId: post.id, userId: member.id };
    return createDocument(member, `likes/${joinIds(post.id, member.id)}`, like);
}

/** Resolves with the comment's id. */
export async function addComment(member, post, text) {
    const id = randomUUID();
    await createDocument(member, `comments/${id}`, { postId: post.id, userId: member.id, text });
    return id;
}
