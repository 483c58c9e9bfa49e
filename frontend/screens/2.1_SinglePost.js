/** One post, opened from a link, a chat or Activity. */
import GallerySlash from 'iconsax-react-nativejs/dist/esm/GallerySlash';
import getPostQuery from '../../backend/posts/getPostQuery.js';
import EmptyState from '../components/EmptyState.js';
import PostDeck from '../components/post/PostDeck.js';
import Screen from '../components/Screen.js';
import ScreenHeader from '../components/ScreenHeader.js';
import usePagedList from '../hooks/usePagedList.js';

export default function SinglePost({ route }) {
    const { postId, sheet } = route.params;
    const list = usePagedList(getPostQuery(postId));
    return (
        <Screen>
            <ScreenHeader title="Post" />
            <PostDeck
                key={`${postId}:${sheet}`}
                list={list}
                initialFocusedPostId={sheet === 'comments' ? postId : null}
                emptyState={<EmptyState icon={GallerySlash} message="This post is unavailable." />}
            />
        </Screen>
    );
}
