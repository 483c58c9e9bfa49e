/** Drops a category's cached pages after the first, so that returning to it costs one request. */
import keepFirstPage from '../cache/keepFirstPage.js';
import queryClient from '../cache/queryClient.js';
import getExplorePostsQuery from './getExplorePostsQuery.js';

export default function trimExplorePosts(category) {
    queryClient.setQueryData(getExplorePostsQuery(category).queryKey, keepFirstPage);
}
