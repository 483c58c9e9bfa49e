/** A few reels and today's stories, with viewers. Without ffmpeg the videos are left out. */
import { EMPTY_RECIPE } from '../../../functions/domain/recipeSchemas.js';
import { joinIds } from '../../../functions/domain/records.js';
import { MINUTE_MS } from '../../../functions/domain/time.js';
import { hasFfmpeg } from '../../stack/prerequisites.js';
import createDocuments from '../createDocuments.js';
import publishPosts from '../publishPosts.js';
import readJson from '../readJson.js';
import uploadClip from '../uploadClip.js';
import uploadPicture from '../uploadPicture.js';

const PLANS = readJson('content/reelsAndStories.json');
const STORY_SIZE = { width: 720, height: 1280 };
const TEXT_STYLE = { x: 0.5, y: 0.28, size: 0.06, colorId: 'white', hasBackground: true };

async function buildDraft({ handle, minutesAgo, isVideo, scene, palette, text, ...fields }, town) {
    const author = town.getMember(handle);
    const item = isVideo
        ? await uploadClip(author, { scene, palette })
        : { ...(await uploadPicture(author, { scene, palette, ...STORY_SIZE })), kind: 'image' };
    const recipe = { ...EMPTY_RECIPE, texts: text ? [{ ...TEXT_STYLE, text }] : [] };
    return {
        ...fields,
        author,
        createdAt: town.now - minutesAgo * MINUTE_MS,
        gymId: author.homeGymId,
        media: [{ ...item, recipe }],
    };
}

/** The test logins have seen nothing, so their rings start blue. */
function buildViews(story, { follows, accounts, random, now }) {
    const testLoginIds = Object.values(accounts).map((account) => account.id);
    return follows
        .filter(
            ({ followerId, targetId }) =>
                targetId === story.authorId && !testLoginIds.includes(followerId),
        )
        .map(({ followerId }) => ({
            path: `storyViews/${joinIds(story.id, followerId)}`,
            createdAt: random.nextInteger(story.publishedAt, now),
            postId: story.id,
            userId: followerId,
        }));
}

export default async function seedReelsAndStories(town) {
    const plans = hasFfmpeg() ? PLANS : PLANS.filter((plan) => !plan.isVideo);
    const posts = await publishPosts(
        await Promise.all(plans.map((plan) => buildDraft(plan, town))),
    );
    const stories = posts.filter((post) => post.type === 'story');
    town.posts.push(...posts.filter((post) => post.type === 'reel'));
    await createDocuments(stories.flatMap((story) => buildViews(story, town)));
}
