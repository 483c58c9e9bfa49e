/** Followers like and comment on the posts, the recent ones most. */
import { randomUUID } from 'node:crypto';
import { joinIds } from '../../../functions/domain/records.js';
import { DAY_MS } from '../../../functions/domain/time.js';
import createDocuments from '../createDocuments.js';
import readJson from '../readJson.js';

const COMMENTS = readJson('content/comments.json');
const RECENT_AGE_MS = 2 * DAY_MS;

function buildReactions(post, { follows, now, random }) {
    const isRecent = now - post.publishedAt < RECENT_AGE_MS;
    const followerIds = follows
        .filter((follow) => follow.targetId === post.authorId)
        .map((follow) => follow.followerId);
    const likeCount = isRecent ? random.nextInteger(6, 18) : random.nextInteger(1, 3);
    const commentCount = isRecent ? random.nextInteger(1, 3) : random.nextInteger(0, 1);
    const texts = random.pickItems(COMMENTS[post.category] ?? COMMENTS.training, commentCount);

    const likes = random.pickItems(followerIds, likeCount).map((userId) => ({
        path: `likes/${joinIds(post.id, userId)}`,
        createdAt: random.nextInteger(post.publishedAt, Math.min(now, post.publishedAt + DAY_MS)),
        postId: post.id,
        userId,
    }));
    const comments = likes
        .slice(0, commentCount)
        .map((like, index) => ({ ...like, path: `comments/${randomUUID()}`, text: texts[index] }));
    return [...likes, ...comments];
}

export default async function seedLikesAndComments(town) {
    const posts = town.posts.filter((post) => post.type !== 'story');
    await createDocuments(posts.flatMap((post) => buildReactions(post, town)));
}
