/** Plays a member's stories. Opened from the tray, it carries on through the tray's other authors. */
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import trayStoriesQuery from '../../backend/stories/trayStoriesQuery.js';
import AuthorStories from '../components/1.7_StoryViewer/AuthorStories.js';
import CloseStoryButton from '../components/1.7_StoryViewer/CloseStoryButton.js';
import StorySwipeArea from '../components/1.7_StoryViewer/StorySwipeArea.js';
import ViewerScreen from '../components/media/ViewerScreen.js';
import ViewerState from '../components/media/ViewerState.js';
import useAuthorStories from '../hooks/useAuthorStories.js';
import useDismissRequest from '../hooks/useDismissRequest.js';
import useGoBack from '../hooks/useGoBack.js';
import useSession from '../hooks/useSession.js';
import useStoryGroups from '../hooks/useStoryGroups.js';

export default function StoryViewer({ route: { params } }) {
    const goBack = useGoBack();
    const { userId } = useSession();
    const tray = useStoryGroups({ ...trayStoriesQuery, enabled: false });
    // Fixed on opening, because the tray reorders as stories are seen.
    const [authorIds] = useState(() => {
        const trayAuthorIds = tray.groups.map(({ author }) => author.id);
        return params.from === 'tray' ? trayAuthorIds.filter((id) => id !== userId) : [];
    });
    const [authorId, setAuthorId] = useState(params.userId);
    const [isSwiping, setIsSwiping] = useState(false);
    const { list, group } = useAuthorStories(authorId);
    useDismissRequest(goBack, useIsFocused());

    const getAdjacentAuthorId = (direction) => authorIds[authorIds.indexOf(authorId) + direction];

    function stepAuthor(direction) {
        const adjacentId = getAdjacentAuthorId(direction);
        if (adjacentId) setAuthorId(adjacentId);
        else if (direction > 0) goBack();
    }

    return (
        <ViewerScreen>
            <StorySwipeArea
                onSwipingChange={setIsSwiping}
                onStepAuthor={stepAuthor}
                onClose={goBack}
            >
                {group ? (
                    <AuthorStories
                        key={authorId}
                        group={group}
                        nextGroup={tray.groups.find(
                            ({ author }) => author.id === getAdjacentAuthorId(1),
                        )}
                        initialStoryId={params.storyId}
                        isSwiping={isSwiping}
                        onStepAuthor={stepAuthor}
                    />
                ) : (
                    <>
                        <CloseStoryButton style={styles.close} />
                        <ViewerState query={list} emptyMessage="This story is unavailable." />
                    </>
                )}
            </StorySwipeArea>
        </ViewerScreen>
    );
}

const styles = StyleSheet.create({ close: { alignSelf: 'flex-end' } });
