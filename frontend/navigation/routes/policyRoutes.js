/** The pages that anyone can read, signed in or not. */
import CommunityRules from '../../screens/0.7_CommunityRules.js';
import Privacy from '../../screens/0.8_Privacy.js';
import Support from '../../screens/0.9_Support.js';

export default [
    { name: 'CommunityRules', path: 'community-rules', component: CommunityRules },
    { name: 'Privacy', path: 'privacy', component: Privacy },
    { name: 'Support', path: 'support', component: Support },
];
