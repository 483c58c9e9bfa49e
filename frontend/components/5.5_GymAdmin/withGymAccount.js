/** Wraps a Gym Admin screen, which any member can reach by its link, so that only a gym sees it. */
import Lock1 from 'iconsax-react-nativejs/dist/esm/Lock1';
import useSession from '../../hooks/useSession.js';
import EmptyState from '../EmptyState.js';
import Screen from '../Screen.js';
import ScreenHeader from '../ScreenHeader.js';

export default function withGymAccount(AdminScreen) {
    return function GymAccountScreen(props) {
        if (useSession().user.type === 'gym') return <AdminScreen {...props} />;
        return (
            <Screen>
                <ScreenHeader title="Gym Admin" />
                <EmptyState icon={Lock1} message="Gym Admin is for gym accounts." />
            </Screen>
        );
    };
}
