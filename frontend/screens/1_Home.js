/** Home: stories, then the member's own and followed posts, newest first. */
import People from 'iconsax-react-nativejs/dist/esm/People';
import homePostsQuery from '../../backend/feed/homePostsQuery.js';
import ConfirmEmailPrompt from '../components/1_Home/ConfirmEmailPrompt.js';
import HomeHeader from '../components/1_Home/HomeHeader.js';
import OutboxList from '../components/1_Home/OutboxList.js';
import ShowFeedButton from '../components/1_Home/ShowFeedButton.js';
import StoryTray from '../components/1_Home/StoryTray.js';
import SuggestedAccounts from '../components/1_Home/SuggestedAccounts.js';
import EmptyState from '../components/EmptyState.js';
import OfflineBanner from '../components/OfflineBanner.js';
import PostDeck from '../components/post/PostDeck.js';
import Screen from '../components/Screen.js';
import usePagedList from '../hooks/usePagedList.js';
import useTabReselect from '../hooks/useTabReselect.js';
import useTimelineRefresh from '../hooks/useTimelineRefresh.js';

export default function Home({ route }) {
    const list = usePagedList(homePostsQuery);
    const timelineRefresh = useTimelineRefresh();
    useTabReselect(list.refresh);

    return (
        <Screen>
            <HomeHeader />
            <OfflineBanner />
            <ConfirmEmailPrompt />
            <PostDeck
                list={list}
                scrollToTopKey={route.params?.queuedPostId}
                header={
                    <>
                        <StoryTray isRefreshing={list.isRefreshing} />
                        <OutboxList />
                    </>
                }
                emptyState={
                    <>
                        <EmptyState
                            icon={People}
                            message="Follow people or gyms to fill your feed."
                        />
                        <SuggestedAccounts onFollow={timelineRefresh.pause} />
                    </>
                }
            />
            {timelineRefresh.isPaused && <ShowFeedButton onPress={timelineRefresh.resume} />}
        </Screen>
    );
}
