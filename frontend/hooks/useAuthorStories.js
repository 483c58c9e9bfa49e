/** One member's story `group`, if they have one: from the tray's cache until `list` has loaded. */
import getAuthorStoriesQuery from '../../backend/stories/getAuthorStoriesQuery.js';
import trayStoriesQuery from '../../backend/stories/trayStoriesQuery.js';
import useStoryGroups from './useStoryGroups.js';

export default function useAuthorStories(authorId) {
    const tray = useStoryGroups({ ...trayStoriesQuery, enabled: false });
    const { list, groups } = useStoryGroups(getAuthorStoriesQuery(authorId));
    const hasLoaded = !list.isPending && !list.error;
    const group = (hasLoaded ? groups : tray.groups).find(({ author }) => author.id === authorId);
    return { list, group };
}
