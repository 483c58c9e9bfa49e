/** The pages that anyone can read, signed in or not. */
export default [
    { name: 'CommunityRules', path: 'community-rules' },
    { name: 'Privacy', path: 'privacy' },
    { name: 'Support', path: 'support' },
];
