/** The pages that anyone can read, signed in or not. */
import CommunityRules from '../../screens/0.7_CommunityRules.js';

export default [{ name: 'CommunityRules', path: 'community-rules', component: CommunityRules }];
