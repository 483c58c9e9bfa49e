/** Open reports of a post, a profile, a comment and a message, for the moderator's queue. */
import { randomUUID } from 'node:crypto';
import { buildMessage } from '../../../functions/domain/chat.js';
import { HOUR_MS, MINUTE_MS } from '../../../functions/domain/time.js';
import createDocuments from '../createDocuments.js';
import publishPosts from '../publishPosts.js';
import readJson from '../readJson.js';
import runAction from '../runAction.js';
import uploadPicture from '../uploadPicture.js';

const TARGET_AGE_MS = 6 * HOUR_MS;

async function createPost({ author, text, picture, createdAt }) {
    const media = [{ ...(await uploadPicture(author, picture)), kind: 'image' }];
    const [post] = await publishPosts([{ author, createdAt, media, caption: text }]);
    return post.id;
}

async function createComment({ author, text, createdAt }, { posts, accounts }) {
    const id = randomUUID();
    const post = posts.find(
        ({ authorId, type, publishedAt }) =>
            authorId === accounts.trainer.id && type === 'photo' && publishedAt < createdAt,
    );
    await createDocuments([
        { path: `comments/${id}`, createdAt, postId: post.id, userId: author.id, text },
    ]);
    return id;
}

async function createMessage({ author, text, createdAt, reports }, { getMember }) {
    const id = randomUUID();
    const userId = getMember(reports[0].from).id;
    const { conversationId } = await runAction(author, 'chat', 'openDirectChat', { userId });
    const message = buildMessage({ conversationId, senderId: author.id, body: text });
    await createDocuments([{ path: `messages/${id}`, createdAt, ...message }]);
    return id;
}

/** Each resolves with the target's id. */
const TARGET_CREATORS = {
    post: createPost,
    comment: createComment,
    message: createMessage,
    user: ({ author }) => author.id,
};

export default async function seedReports(town) {
    for (const { targetType, author, ...fields } of readJson('content/reports.json')) {
        const target = {
            ...fields,
            author: town.getMember(author),
            createdAt: town.now - TARGET_AGE_MS,
        };
        const targetId = await TARGET_CREATORS[targetType](target, town);
        for (const { from, minutesAgo, ...report } of target.reports) {
            const input = { ...report, targetType, targetId };
            const now = town.now - minutesAgo * MINUTE_MS;
            await runAction(town.getMember(from), 'moderation', 'submitReport', input, { now });
        }
    }
}
