/** A profile's selected post type and the paged list of those posts. */
import { useState } from 'react';
import getMemberPostsQuery from '../../backend/profiles/getMemberPostsQuery.js';
import usePagedList from './usePagedList.js';

/** While `isLocked`, nothing is fetched and posts cached earlier are withheld. */
export default function useProfilePosts(userId, { isLocked = false } = {}) {
    const [type, setType] = useState('photo');
    const list = usePagedList({ ...getMemberPostsQuery(userId, type), enabled: !isLocked });
    const lockedList = { ...list, items: [], isPending: false, error: null };
    return { type, setType, isLocked, list: isLocked ? lockedList : list };
}
