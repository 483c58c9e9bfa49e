/** The Gym Page of the member's home gym, inside the Meet tab. */
import useGymPage from '../../hooks/useGymPage.js';
import useTabReselect from '../../hooks/useTabReselect.js';
import ChooseHomeGym from './ChooseHomeGym.js';
import GymBody from './GymBody.js';

export default function HomeGymPage({ gymId }) {
    const page = useGymPage(gymId);
    useTabReselect(page.list.refresh);
    return (
        <GymBody page={page} unavailableState={<ChooseHomeGym title="Your gym is unavailable" />} />
    );
}
