/** A Gym Page's posts as a deck, opened at the tapped tile. */
import { getGymPostsQuery } from '../../backend/gyms/gymQueries.js';
import DeckScreen from '../components/post/DeckScreen.js';
import usePagedList from '../hooks/usePagedList.js';

export default function GymPosts({ route }) {
    const { gymId, postId } = route.params;
    const list = usePagedList(getGymPostsQuery(gymId));
    return <DeckScreen title="Posts" list={list} postId={postId} />;
}
