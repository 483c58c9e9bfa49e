/** Routes of profiles, their lists, Search and blocked users. */
import Member from '../../screens/2.2_Member.js';
import Connections from '../../screens/2.3_Connections.js';
import MemberPosts from '../../screens/2.4_MemberPosts.js';
import Search from '../../screens/2.5_Search.js';
import BlockedUsers from '../../screens/5.6_BlockedUsers.js';

export default [
    { name: 'Member', path: 'member/:userId', component: Member },
    { name: 'Connections', path: 'member/:userId/connections/:kind', component: Connections },
    { name: 'MemberPosts', path: 'member/:userId/posts/:type', component: MemberPosts },
    { name: 'Search', path: 'search', component: Search, options: { animation: 'fade' } },
    { name: 'BlockedUsers', path: 'settings/blocked', component: BlockedUsers },
];
