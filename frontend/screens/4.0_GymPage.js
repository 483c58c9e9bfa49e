/** The Gym Page of any gym, opened from search, a tag or a link. */
import LocationSlash from 'iconsax-react-nativejs/dist/esm/LocationSlash';
import GymBody from '../components/4.0_GymPage/GymBody.js';
import EmptyState from '../components/EmptyState.js';
import MemberOptionsButton from '../components/profile/MemberOptionsButton.js';
import Screen from '../components/Screen.js';
import ScreenHeader from '../components/ScreenHeader.js';
import useGymPage from '../hooks/useGymPage.js';
import useSession from '../hooks/useSession.js';

export default function GymPage({ route }) {
    const { gymId } = route.params;
    const isOwn = useSession().userId === gymId;
    const page = useGymPage(gymId);
    const { gym } = page;

    return (
        <Screen>
            <ScreenHeader
                title={gym?.handle}
                right={gym && !isOwn && <MemberOptionsButton profile={gym} />}
            />
            <GymBody
                page={page}
                unavailableState={
                    <EmptyState icon={LocationSlash} message="This gym is unavailable." />
                }
            />
        </Screen>
    );
}
