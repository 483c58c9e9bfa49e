/** Gym Admin: check-in totals, and links to everything that a gym account manages. */
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import EyeSlash from 'iconsax-react-nativejs/dist/esm/EyeSlash';
import Medal from 'iconsax-react-nativejs/dist/esm/Medal';
import Profile2User from 'iconsax-react-nativejs/dist/esm/Profile2User';
import { getOwnCollaborationsQuery } from '../../backend/gyms/collaborationQueries.js';
import SettingsPage from '../components/5.3_Settings/SettingsPage.js';
import CheckInTotalsCard from '../components/5.5_GymAdmin/CheckInTotalsCard.js';
import withGymAccount from '../components/5.5_GymAdmin/withGymAccount.js';
import Badge from '../components/Badge.js';
import RouteLinks from '../components/RouteLinks.js';
import formatQuantity from '../helper/formatQuantity.js';
import usePagedList from '../hooks/usePagedList.js';

function GymAdmin() {
    const pending = usePagedList(getOwnCollaborationsQuery('pending'));
    const requestCount = pending.items.filter(
        (member) => member.collaborationState === 'received',
    ).length;
    const links = [
        {
            routeName: 'EditGym',
            icon: Edit2,
            label: 'Edit gym',
            description: 'Name, photo, bio, address and position',
        },
        {
            routeName: 'Collaborations',
            icon: Profile2User,
            label: 'Collaborations',
            description:
                requestCount > 0
                    ? `${formatQuantity(requestCount, 'request')} waiting`
                    : 'Invite creators and answer requests',
            right: <Badge count={requestCount} />,
        },
        {
            routeName: 'GymTrainers',
            icon: Medal,
            label: 'Trainers',
            description: 'Review who lists your gym',
        },
        {
            routeName: 'HiddenPosts',
            icon: EyeSlash,
            label: 'Hidden posts',
            description: 'Tagged posts kept off your page',
        },
    ];

    return (
        <SettingsPage title="Gym Admin">
            <CheckInTotalsCard />
            <RouteLinks links={links} />
        </SettingsPage>
    );
}

export default withGymAccount(GymAdmin);
