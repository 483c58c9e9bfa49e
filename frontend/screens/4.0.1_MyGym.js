/** The Meet tab's first pane: the member's home gym, or the choice of one. */
import ChooseHomeGym from '../components/4.0_GymPage/ChooseHomeGym.js';
import HomeGymPage from '../components/4.0_GymPage/HomeGymPage.js';
import useSession from '../hooks/useSession.js';

export default function MyGym() {
    const { homeGymId } = useSession().profile;
    if (!homeGymId) return <ChooseHomeGym title="Where do you train?" />;
    return <HomeGymPage key={homeGymId} gymId={homeGymId} />;
}
