/** An Explore category as a deck, opened at the tapped tile. */
import getExplorePostsQuery from '../../backend/explore/getExplorePostsQuery.js';
import { CATEGORY_LABELS } from '../../functions/domain/categories.js';
import DeckScreen from '../components/post/DeckScreen.js';
import usePagedList from '../hooks/usePagedList.js';

export default function ExplorePosts({ route }) {
    const { category, postId } = route.params;
    // A refetch could reorder the posts around the tapped one.
    const list = usePagedList({ ...getExplorePostsQuery(category), refetchOnMount: false });
    return <DeckScreen title={CATEGORY_LABELS[category]} list={list} postId={postId} />;
}
