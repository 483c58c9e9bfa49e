/** Refetches the tray from its first page, and every open list of one member's stories. */
import keepFirstPage from '../cache/keepFirstPage.js';
import queryClient from '../cache/queryClient.js';
import trayStoriesQuery from './trayStoriesQuery.js';

export default function refreshStories() {
    queryClient.setQueryData(trayStoriesQuery.queryKey, keepFirstPage);
    return queryClient.invalidateQueries({ queryKey: ['posts', 'stories'] });
}
