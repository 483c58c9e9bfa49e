/** Queues the Rest day picture as an ordinary story. */
import restDayPicture from '../../assets/rest-day.json';
import { EMPTY_RECIPE } from '../../functions/domain/recipeSchemas.js';
import preparePhoto from '../media/preparePhoto.js';
import enqueuePost from '../posts/enqueuePost.js';

const TEXT_STYLE = { x: 0.5, colorId: 'white', hasBackground: false };
const RECIPE = {
    ...EMPTY_RECIPE,
    texts: [
        { ...TEXT_STYLE, text: 'Rest day', y: 0.7, size: 0.14 },
        { ...TEXT_STYLE, text: 'Recovery is training too', y: 0.765, size: 0.048 },
    ],
};

export default async function enqueueRestDay() {
    const tappedAt = Date.now();
    await enqueuePost({
        type: 'story',
        media: [{ ...(await preparePhoto(restDayPicture)), recipe: RECIPE }],
        caption: '',
        category: null,
        gymId: null,
        taggedUserIds: [],
        musicTrackId: null,
        tappedAt,
    });
}
