/** Everyone who is training at a gym now. The Gym Page shows only the first few. */
import Weight from 'iconsax-react-nativejs/dist/esm/Weight';
import { getTrainingNowQuery } from '../../backend/gyms/checkInQueries.js';
import TrainingNowRow from '../components/4.0_GymPage/TrainingNowRow.js';
import EmptyState from '../components/EmptyState.js';
import OfflineBanner from '../components/OfflineBanner.js';
import PagedList from '../components/PagedList.js';
import Screen from '../components/Screen.js';
import ScreenHeader from '../components/ScreenHeader.js';
import useTrainingNow from '../hooks/useTrainingNow.js';

const renderMember = ({ item }) => <TrainingNowRow member={item} />;

export default function TrainingNow({ route }) {
    const list = useTrainingNow(getTrainingNowQuery(route.params.gymId));
    return (
        <Screen>
            <ScreenHeader title="Training now" />
            <OfflineBanner />
            <PagedList
                list={list}
                renderItem={renderMember}
                emptyState={
                    <EmptyState
                        icon={Weight}
                        title="No check-ins to show"
                        message="Members with discovery on show here for two hours after they check in."
                        actionLabel="Check again"
                        onAction={list.refresh}
                    />
                }
            />
        </Screen>
    );
}
