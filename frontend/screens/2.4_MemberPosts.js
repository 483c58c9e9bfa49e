/** A profile tab's posts as a deck, opened at the tapped tile. */
import getMemberPostsQuery from '../../backend/profiles/getMemberPostsQuery.js';
import EmptyState from '../components/EmptyState.js';
import PostDeck from '../components/post/PostDeck.js';
import { getProfileTab } from '../components/profile/profileTabs.js';
import Screen from '../components/Screen.js';
import ScreenHeader from '../components/ScreenHeader.js';
import usePagedList from '../hooks/usePagedList.js';

export default function MemberPosts({ route }) {
    const { userId, type, postId } = route.params;
    const { value, label, emptyIcon } = getProfileTab(type);
    // The grid has just loaded these pages.
    const list = usePagedList({ ...getMemberPostsQuery(userId, value), refetchOnMount: !postId });

    return (
        <Screen>
            <ScreenHeader title={label} />
            <PostDeck
                list={list}
                initialPostId={postId}
                emptyState={
                    <EmptyState icon={emptyIcon} message={`No ${label.toLowerCase()} to show.`} />
                }
            />
        </Screen>
    );
}
