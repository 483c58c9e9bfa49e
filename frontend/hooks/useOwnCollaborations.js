/** The account's collaborations as one paged list: received, then sent, then accepted. */
import { partition, uniqBy } from 'es-toolkit/array';
import { getOwnCollaborationsQuery } from '../../backend/gyms/collaborationQueries.js';
import usePagedList from './usePagedList.js';

export default function useOwnCollaborations() {
    const pending = usePagedList(getOwnCollaborationsQuery('pending'));
    const accepted = usePagedList(getOwnCollaborationsQuery('accepted'));
    const [received, sent] = partition(
        pending.items,
        (member) => member.collaborationState === 'received',
    );
    const isPendingComplete = !pending.isPending && !pending.error && !pending.hasNextPage;
    // The two lists refetch separately, so a newly accepted account can briefly be in both.
    const items = uniqBy([...received, ...sent, ...accepted.items], (member) => member.id);

    return {
        ...(isPendingComplete ? accepted : pending),
        items,
        refresh: () => Promise.all([pending.refresh(), accepted.refresh()]),
    };
}
