/** The Gyms section of Settings: Gym Admin for a gym account, and a member's own gym screens. */
import LocationTick from 'iconsax-react-nativejs/dist/esm/LocationTick';
import Medal from 'iconsax-react-nativejs/dist/esm/Medal';
import Profile2User from 'iconsax-react-nativejs/dist/esm/Profile2User';
import Weight from 'iconsax-react-nativejs/dist/esm/Weight';
import useSession from '../../hooks/useSession.js';
import RouteLinks from '../RouteLinks.js';
import SectionTitle from '../SectionTitle.js';

const GYM_LINKS = [{ icon: Weight, label: 'Gym Admin', routeName: 'GymAdmin' }];

function listMemberLinks(isTrainer) {
    return [
        { icon: LocationTick, label: 'Your check-ins', routeName: 'CheckInHistory' },
        { icon: Profile2User, label: 'Collaborations', routeName: 'Collaborations' },
        {
            icon: Medal,
            label: isTrainer ? 'Trainer profile' : 'Become a trainer',
            routeName: 'TrainerEditor',
        },
    ];
}

export default function GymSettings() {
    const { type } = useSession().profile;
    return (
        <>
            <SectionTitle>Gyms</SectionTitle>
            <RouteLinks links={type === 'gym' ? GYM_LINKS : listMemberLinks(type === 'trainer')} />
        </>
    );
}
