/** Runs a query of stories. Returns its paged `list`, and its live stories grouped by author. */
import { useMemo } from 'react';
import { groupStories } from '../../functions/domain/stories.js';
import useLiveStories from './useLiveStories.js';
import usePagedList from './usePagedList.js';
import useSession from './useSession.js';

export default function useStoryGroups(query) {
    const { userId } = useSession();
    const list = usePagedList(query);
    const stories = useLiveStories(list.items);
    const groups = useMemo(() => groupStories(stories, userId), [stories, userId]);
    return { list, groups };
}
