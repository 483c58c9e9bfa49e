/** Turns story records into list items, dropping those that the viewer may not see. */
import { joinIds } from '../domain/records.js';
import toMemberSummary from '../domain/toMemberSummary.js';
import { isPostAvailable } from '../domain/visibility.js';
import getVisibleGymFields from '../gyms/posts/getVisibleGymFields.js';
import loadVisibleAuthors from '../profiles/loadVisibleAuthors.js';
import { db } from '../runtime/firebase.js';
import loadRecords from '../runtime/loadRecords.js';

/** The author's own view turns their ring grey, but is not counted. */
async function addViewCount(ownStory) {
    const views = await db
        .collection('storyViews')
        .where('postId', '==', ownStory.id)
        .count()
        .get();
    return { ...ownStory, viewCount: views.data().count - (ownStory.isSeen ? 1 : 0) };
}

/** Costs at most three reads per story: its author, the viewer's view, and a follow or a count. */
export default async function buildStoryItems(stories, { viewer, now }) {
    const liveStories = stories.filter((story) => isPostAvailable(story, now));
    const getViewId = (story) => joinIds(story.id, viewer.id);
    const authorIds = liveStories.map((story) => story.authorId);
    const [authors, views] = await Promise.all([
        loadVisibleAuthors(authorIds, viewer),
        loadRecords('storyViews', liveStories.map(getViewId)),
    ]);

    const items = liveStories
        .filter((story) => authors.has(story.authorId))
        .map(({ countedAt, ...story }) => ({
            ...story,
            ...getVisibleGymFields(story, viewer),
            author: toMemberSummary(authors.get(story.authorId)),
            isSeen: views.has(getViewId(story)),
        }));
    return Promise.all(
        items.map((item) => (item.authorId === viewer.id ? addViewCount(item) : item)),
    );
}
