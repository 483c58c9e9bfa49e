/** The paged query of one Explore category. */
import callAction from '../firebase/callAction.js';

export default function getExplorePostsQuery(category) {
    return {
        queryKey: ['posts', 'explore', category],
        fetchPage: (cursor) => callAction('explore', 'listExplorePosts', { category, cursor }),
    };
}
