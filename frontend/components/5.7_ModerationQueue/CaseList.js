/** The open cases, urgent ones first. */
import ShieldTick from 'iconsax-react-nativejs/dist/esm/ShieldTick';
import { casesQuery } from '../../../backend/moderation/moderationQueries.js';
import usePagedList from '../../hooks/usePagedList.js';
import EmptyState from '../EmptyState.js';
import PagedList from '../PagedList.js';
import CaseRow from './CaseRow.js';

const renderCase = ({ item }) => <CaseRow openCase={item} />;

export default function CaseList() {
    const list = usePagedList(casesQuery);
    return (
        <PagedList
            list={list}
            renderItem={renderCase}
            emptyState={
                <EmptyState
                    icon={ShieldTick}
                    title="All clear"
                    message="No reports are waiting."
                    actionLabel="Check again"
                    onAction={list.refresh}
                />
            }
        />
    );
}
