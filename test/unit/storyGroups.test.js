import fc from 'fast-check';
import { getOpeningStory, groupStories } from '../../functions/domain/stories.js';

function createStory(authorId, publishedAt, isSeen = false) {
    return {
        id: `${authorId}${publishedAt}`,
        authorId,
        author: { id: authorId },
        publishedAt,
        isSeen,
    };
}

const STORIES = [
    createStory('seen', 9, true),
    createStory('newer', 8, true),
    createStory('older', 5),
    createStory('newer', 2),
    createStory('self', 1, true),
];

test('own stories come first, then unseen by newest, then seen', () => {
    const authorIds = groupStories(STORIES, 'self').map((group) => group.author.id);
    expect(authorIds).toEqual(['self', 'newer', 'older', 'seen']);
});

test("an author's stories play oldest first", () => {
    const { stories } = groupStories(STORIES, 'self')[1];
    expect(stories.map((story) => story.publishedAt)).toEqual([2, 8]);
});

test('the order of the input does not matter', () => {
    const shuffles = fc.shuffledSubarray(STORIES, { minLength: STORIES.length });
    const property = fc.property(shuffles, (shuffled) => {
        expect(groupStories(shuffled, 'self')).toEqual(groupStories(STORIES, 'self'));
    });
    fc.assert(property, { seed: 24 });
});

test('a group opens at its first unseen story', () => {
    const stories = [createStory('ana', 1, true), createStory('ana', 2), createStory('ana', 3)];
    expect(getOpeningStory({ stories })).toBe(stories[1]);
});

test('a fully seen group opens at its start', () => {
    const stories = [createStory('ana', 1, true), createStory('ana', 2, true)];
    expect(getOpeningStory({ stories })).toBe(stories[0]);
});
