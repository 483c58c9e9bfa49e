/** The lifetime of a story, and the order in which the tray and the viewer show stories. */
import { groupBy, orderBy } from 'es-toolkit/array';
import { DAY_MS } from './time.js';

export const STORY_LIFETIME_MS = DAY_MS;

/**
 * Returns `[{ author, stories, isSeen }]`: the member's own group, then unseen groups, then seen
 * ones, each by newest story. The stories in a group are oldest first.
 */
export function groupStories(stories, userId) {
    const chronological = orderBy(stories, ['publishedAt', 'id'], ['asc']);
    const groups = Object.values(groupBy(chronological, (story) => story.authorId)).map(
        (authorStories) => ({
            author: authorStories[0].author,
            stories: authorStories,
            isSeen: authorStories.every((story) => story.isSeen),
        }),
    );
    return orderBy(
        groups,
        [
            (group) => group.author.id === userId,
            (group) => !group.isSeen,
            (group) => group.stories.at(-1).publishedAt,
        ],
        ['desc'],
    );
}

/** Returns the story at which a group opens: its first unseen one, or else its first. */
export function getOpeningStory({ stories }) {
    return stories.find((story) => !story.isSeen) ?? stories[0];
}
