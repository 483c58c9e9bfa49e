/** The community rules that every member accepts at sign-up. */
import Camera from 'iconsax-react-nativejs/dist/esm/Camera';
import EyeSlash from 'iconsax-react-nativejs/dist/esm/EyeSlash';
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import Health from 'iconsax-react-nativejs/dist/esm/Health';
import Heart from 'iconsax-react-nativejs/dist/esm/Heart';
import People from 'iconsax-react-nativejs/dist/esm/People';
import ProfileTick from 'iconsax-react-nativejs/dist/esm/ProfileTick';
import ShieldTick from 'iconsax-react-nativejs/dist/esm/ShieldTick';
import { MIN_AGE } from '../../functions/domain/age.js';
import PolicyPage from '../components/0.7_CommunityRules/PolicyPage.js';

const RULES = [
    {
        icon: ProfileTick,
        title: `Be yourself, and ${MIN_AGE} or older`,
        text: "Use your real age and your own photos. Don't pose as another person, trainer or gym, or post work that isn't yours.",
    },
    {
        icon: People,
        title: 'Respect every body',
        text: 'No harassment, threats, hate or body shaming. Everyone started with an empty bar.',
    },
    {
        icon: Camera,
        title: 'Ask before you film',
        text: "Post other people only if they agree. Never film in changing rooms or share someone's private details or messages.",
    },
    {
        icon: Heart,
        title: 'No means no',
        text: "A check-in or a match isn't an invitation. Don't follow anyone around or keep messaging after they've said stop.",
    },
    {
        icon: EyeSlash,
        title: 'Nothing sexual or violent',
        text: 'Progress photos are welcome. Nudity, sexual content and gore are not. Anything that sexualises a minor means an immediate ban.',
    },
    {
        icon: Health,
        title: 'Keep it healthy',
        text: "Don't promote eating disorders, self-harm or dangerous challenges, and don't sell steroids or other drugs.",
    },
    {
        icon: ShieldTick,
        title: 'No spam or scams',
        text: 'Trainers and gyms can talk about their work. Mass messages, fake results and asking matches for money are out.',
    },
    {
        icon: Flag,
        title: 'See something? Report it',
        text: "You can report or block anyone, and they aren't told who did. Moderators remove content and ban accounts that break these rules.",
    },
];

export default function CommunityRules() {
    return (
        <PolicyPage
            title="Community rules"
            intro="Treat Liftfolk like a good gym floor. These rules cover posts, comments, profiles and chats."
            topics={RULES}
        />
    );
}
