/** Matches, newest first. Each opens its chat. */
import Lovely from 'iconsax-react-nativejs/dist/esm/Lovely';
import matchesQuery from '../../backend/dating/matchesQuery.js';
import MatchRow from '../components/4.3_Matches/MatchRow.js';
import EmptyState from '../components/EmptyState.js';
import OfflineBanner from '../components/OfflineBanner.js';
import PagedList from '../components/PagedList.js';
import Screen from '../components/Screen.js';
import ScreenHeader from '../components/ScreenHeader.js';
import useOpenSwipe from '../hooks/dating/useOpenSwipe.js';
import usePagedList from '../hooks/usePagedList.js';

/** The key closes a recycled row's sheet, which would otherwise act on another match. */
const renderMatch = ({ item }) => <MatchRow key={item.id} match={item} />;

export default function Matches() {
    const list = usePagedList(matchesQuery);
    const openSwipe = useOpenSwipe();

    return (
        <Screen>
            <ScreenHeader title="Matches" />
            <OfflineBanner />
            <PagedList
                list={list}
                renderItem={renderMatch}
                emptyState={
                    <EmptyState
                        icon={Lovely}
                        title="No matches yet"
                        message="When you and someone else like each other, they appear here."
                        actionLabel="Go to Swipe"
                        onAction={openSwipe}
                    />
                }
            />
        </Screen>
    );
}
