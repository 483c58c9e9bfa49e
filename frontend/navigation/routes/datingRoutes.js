/** Matches and the Dating Profile. Swipe is a pane of the Meet tab. */
import Matches from '../../screens/4.3_Matches.js';
import DatingProfile from '../../screens/4.4_DatingProfile.js';

export default [
    { name: 'Matches', path: 'matches', component: Matches },
    { name: 'DatingProfile', path: 'dating-profile', component: DatingProfile },
];
