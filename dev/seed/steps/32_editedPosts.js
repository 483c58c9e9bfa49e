/** Posts made in the Editor: filters, text, music and tags, and transformations. */
import { EMPTY_RECIPE } from '../../../functions/domain/recipeSchemas.js';
import { DAY_MS, HOUR_MS, toLocalDate } from '../../../functions/domain/time.js';
import publishPosts from '../publishPosts.js';
import readJson from '../readJson.js';
import uploadPicture from '../uploadPicture.js';

const TEXT_LAYOUT = { x: 0.5, y: 0.27, size: 0.075, hasBackground: true };

async function buildItem({ filterId, text, colorId, daysAgo, ...picture }, author, now) {
    const texts = text ? [{ ...TEXT_LAYOUT, text, colorId }] : [];
    return {
        ...(await uploadPicture(author, picture)),
        kind: 'image',
        recipe: { ...EMPTY_RECIPE, filterId, texts },
        ...(daysAgo && { date: toLocalDate(now - daysAgo * DAY_MS) }),
    };
}

async function buildDraft({ handle, hoursAgo, pictures, taggedHandles = [], ...fields }, town) {
    const author = town.getMember(handle);
    return {
        ...fields,
        author,
        createdAt: town.now - hoursAgo * HOUR_MS,
        gymId: author.homeGymId,
        taggedUserIds: taggedHandles.map((taggedHandle) => town.getMember(taggedHandle).id),
        media: await Promise.all(pictures.map((picture) => buildItem(picture, author, town.now))),
    };
}

export default async function seedEditedPosts(town) {
    const drafts = readJson('content/editedPosts.json').map((post) => buildDraft(post, town));
    town.posts.push(...(await publishPosts(await Promise.all(drafts))));
}
