/** The Meet tab: the home gym, members nearby, and dating. */
import PaneScreen from '../components/PaneScreen.js';
import Swipe from './4.2_Swipe.js';

const PANES = [{ value: 'swipe', label: 'Swipe', Pane: Swipe }];

export default function Meet() {
    return <PaneScreen panes={PANES} />;
}
