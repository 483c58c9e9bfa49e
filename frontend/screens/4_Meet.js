/** The Meet tab: the home gym, members nearby, and dating. */
import PaneScreen from '../components/PaneScreen.js';
import useSession from '../hooks/useSession.js';
import MyGym from './4.0.1_MyGym.js';
import Nearby from './4.1_Nearby.js';
import Swipe from './4.2_Swipe.js';

const GYM_ACCOUNT_PANES = [
    { value: 'gym', label: 'My gym', Pane: MyGym },
    { value: 'nearby', label: 'Nearby', Pane: Nearby },
];
const MEMBER_PANES = [...GYM_ACCOUNT_PANES, { value: 'swipe', label: 'Swipe', Pane: Swipe }];

export default function Meet() {
    const { user } = useSession();
    return <PaneScreen panes={user.type === 'gym' ? GYM_ACCOUNT_PANES : MEMBER_PANES} />;
}
