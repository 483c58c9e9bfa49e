/** The member's past check-ins, which only they can read. */
import LocationTick from 'iconsax-react-nativejs/dist/esm/LocationTick';
import Lock1 from 'iconsax-react-nativejs/dist/esm/Lock1';
import { getCheckInHistoryQuery } from '../../backend/gyms/checkInQueries.js';
import CheckInHistoryRow from '../components/4.0_GymPage/CheckInHistoryRow.js';
import Banner from '../components/Banner.js';
import EmptyState from '../components/EmptyState.js';
import OfflineBanner from '../components/OfflineBanner.js';
import PagedList from '../components/PagedList.js';
import Screen from '../components/Screen.js';
import ScreenHeader from '../components/ScreenHeader.js';
import useNow from '../hooks/useNow.js';
import usePagedList from '../hooks/usePagedList.js';
import useSession from '../hooks/useSession.js';

export default function CheckInHistory({ navigation }) {
    const { userId } = useSession();
    const now = useNow();
    const list = usePagedList(getCheckInHistoryQuery(userId));
    const openMyGym = () => navigation.popTo('Tabs', { screen: 'Meet', params: { pane: 'gym' } });

    return (
        <Screen>
            <ScreenHeader title="Your check-ins" />
            <OfflineBanner />
            <PagedList
                list={list}
                renderItem={({ item }) => <CheckInHistoryRow checkIn={item} now={now} />}
                ListHeaderComponent={
                    <Banner
                        icon={Lock1}
                        message="Only you can see these. A gym sees daily totals."
                    />
                }
                emptyState={
                    <EmptyState
                        icon={LocationTick}
                        title="No check-ins yet"
                        message="Check in when you get to the gym."
                        actionLabel="Open my gym"
                        onAction={openMyGym}
                    />
                }
            />
        </Screen>
    );
}
