/** Plays one author's stories in order. Stepping past either end calls `onStepAuthor`. */
import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import getMediaUrl from '../../../backend/media/getMediaUrl.js';
import { getOpeningStory } from '../../../functions/domain/stories.js';
import StoryPage from './StoryPage.js';

function getStillId(story) {
    const item = story?.media[0];
    return item?.posterId ?? item?.id;
}

/** Finds the selected story or, if it has gone, the next one, or else the last. */
function findStoryIndex(stories, selected) {
    const index = stories.findIndex(
        ({ id, publishedAt }) => id === selected.id || publishedAt > selected.publishedAt,
    );
    return index === -1 ? stories.length - 1 : index;
}

export default function AuthorStories({
    group,
    nextGroup,
    initialStoryId,
    isSwiping,
    onStepAuthor,
}) {
    const { stories } = group;
    const [selected, setSelected] = useState(
        () => stories.find((story) => story.id === initialStoryId) ?? getOpeningStory(group),
    );
    const index = findStoryIndex(stories, selected);

    const nextStillId = getStillId(stories[index + 1] ?? (nextGroup && getOpeningStory(nextGroup)));
    useEffect(() => {
        if (nextStillId) Image.prefetch(getMediaUrl(nextStillId));
    }, [nextStillId]);

    function stepStory(direction) {
        const story = stories[index + direction];
        if (story) setSelected(story);
        else onStepAuthor(direction);
    }

    return (
        <StoryPage
            key={stories[index].id}
            story={stories[index]}
            index={index}
            count={stories.length}
            isSwiping={isSwiping}
            onStep={stepStory}
        />
    );
}
