/** The Progress tab: the streak, and the private health screens. */
import PaneScreen from '../components/PaneScreen.js';
import Streak from './3.0_Streak.js';
import Tracker from './3.1_Tracker.js';
import DailyWrap from './3.2_DailyWrap.js';

const PANES = [
    { value: 'streak', label: 'Streak', Pane: Streak },
    { value: 'tracker', label: 'Tracker', Pane: Tracker },
    { value: 'wrap', label: 'Daily Wrap', Pane: DailyWrap },
];

export default function Progress() {
    return <PaneScreen panes={PANES} />;
}
