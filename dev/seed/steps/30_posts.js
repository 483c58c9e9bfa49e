/** Three weeks of photo posts, which also build the members' streaks. */
import dayjs from 'dayjs';
import { range } from 'es-toolkit';
import { HOUR_MS, MINUTE_MS } from '../../../functions/domain/time.js';
import { PALETTE_NAMES } from '../pictures/drawPicture.js';
import publishPosts from '../publishPosts.js';
import readJson from '../readJson.js';
import uploadPicture from '../uploadPicture.js';

const POSTS_BY_CATEGORY = readJson('content/posts.json');
const HISTORY_DAY_COUNT = 21;
const MULTI_PHOTO_PROBABILITY = 0.12;

// Days before today. The member login has not posted today, so their next post extends the streak.
const ACTIVE_DAYS_BY_ROLE = {
    member: range(1, 19),
    dater: range(0, 7),
    trainer: [0, 1, 2, 3, 6, 8, 11],
    gym: [0, 2, 5, 9, 14, 20],
};

function chooseActiveDays({ role }, random) {
    const recentDay = random.nextInteger(0, 2);
    const earlierDays = random.pickItems(range(3, HISTORY_DAY_COUNT), 2);
    return ACTIVE_DAYS_BY_ROLE[role] ?? [recentDay, ...earlierDays];
}

function choosePostTime(daysAgo, { now, random }) {
    const dayStart = dayjs(now).subtract(daysAgo, 'day').startOf('day').valueOf();
    if (daysAgo === 0) {
        return Math.max(dayStart, now - random.nextInteger(10 * MINUTE_MS, 6 * HOUR_MS));
    }
    return dayStart + random.nextInteger(6 * HOUR_MS, 21 * HOUR_MS);
}

function listTemplates(category) {
    return POSTS_BY_CATEGORY[category].map((template) => ({ ...template, category }));
}

function planPosts(author, town) {
    const { random } = town;
    const templates = author.postTemplates ?? author.categories.flatMap(listTemplates);
    const activeDays = chooseActiveDays(author, random);

    return random.pickItems(templates, activeDays.length).map(({ scene, ...fields }, index) => {
        const extraCount = random.nextFloat() < MULTI_PHOTO_PROBABILITY ? 2 : 0;
        const extras = random.pickItems(POSTS_BY_CATEGORY[fields.category], extraCount);
        const scenes = [scene, ...extras.map((extra) => extra.scene)];
        return {
            ...fields,
            author,
            createdAt: choosePostTime(activeDays[index], town),
            gymId: fields.category === 'meals' ? null : author.homeGymId,
            pictures: scenes.map((name) => ({
                scene: name,
                palette: random.pickItem(PALETTE_NAMES),
            })),
        };
    });
}

async function uploadPictures({ pictures, ...draft }) {
    const photos = await Promise.all(
        pictures.map((picture) => uploadPicture(draft.author, picture)),
    );
    return { ...draft, media: photos.map((photo) => ({ ...photo, kind: 'image' })) };
}

export default async function seedPosts(town) {
    const plans = town.members.flatMap((author) => planPosts(author, town));
    town.posts = await publishPosts(await Promise.all(plans.map(uploadPictures)));
}
