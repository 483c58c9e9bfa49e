/** The member login's Saved folders, filled from the accounts that they follow. */
import { randomUUID } from 'node:crypto';
import { joinIds } from '../../../functions/domain/records.js';
import { DAY_MS } from '../../../functions/domain/time.js';
import createDocuments from '../createDocuments.js';

const FOLDERS = [
    { name: 'Leg day', category: 'legs', postCount: 8 },
    { name: 'Meal prep', category: 'meals', postCount: 5 },
    { name: 'Form cues', category: 'pull', postCount: 4 },
];

export default async function seedSaved({ follows, getMember, now, posts, random }) {
    const userId = getMember('sam.trains').id;
    const isFollowed = ({ authorId }) =>
        follows.some(({ followerId, targetId }) => followerId === userId && targetId === authorId);
    const followedPosts = posts.filter((post) => post.type !== 'story' && isFollowed(post));

    const documents = FOLDERS.flatMap(({ name, category, postCount }, index) => {
        const folderId = randomUUID();
        const candidates = followedPosts.filter((post) => post.category === category);
        const saves = random.pickItems(candidates, postCount).map((post) => ({
            path: `savedItems/${joinIds(post.id, userId)}`,
            createdAt: random.nextInteger(post.publishedAt, now),
            userId,
            postId: post.id,
            folderId,
        }));
        const createdAt = now - (index + 22) * DAY_MS;
        return [{ path: `saveFolders/${folderId}`, createdAt, userId, name }, ...saves];
    });
    await createDocuments(documents);
}
