/** Routes of profiles, their lists, Search and blocked users. */
export default [
    { name: 'Member', path: 'member/:userId' },
    { name: 'Connections', path: 'member/:userId/connections/:kind' },
    { name: 'MemberPosts', path: 'member/:userId/posts/:type' },
    { name: 'Search', path: 'search', options: { animation: 'fade' } },
    { name: 'BlockedUsers', path: 'settings/blocked' },
];
