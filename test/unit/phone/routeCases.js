/**
 * At least one case for each route and pane. A case opens `path` as `userId`, presses the
 * controls named in `presses`, and must then show the text or accessible label `expected`.
 * `routeName` names the route that the presses lead to, if it is another one.
 */
const extendCases = (cases, fields) => cases.map((routeCase) => ({ ...routeCase, ...fields }));

const SIGNED_OUT_CASES = [
    { path: '', expected: 'Lift with your people' },
    { path: 'join', expected: 'Join Liftfolk' },
    { path: 'sign-in', expected: 'Welcome back' },
    { path: 'sign-in/code', expected: 'Sign in with a code' },
    { path: 'reset-password', expected: 'Reset your password' },
    { path: 'community-rules', expected: 'Respect every body' },
    { path: 'privacy', expected: 'What we store' },
    { path: 'support', expected: 'support@example.com' },
];

const MEMBER_CASES = [
    { path: '', userId: 'ana', expected: 'Before photo by ana' },
    { path: '', presses: ['Activity'], expected: /liked your post/ },
    { path: 'post/reel', presses: ['Comments, 0'], expected: 'Strong' },
    { path: 'post/reel', presses: ['Share to chat'], expected: 'Morning crew' },
    { path: 'post/reel', presses: ['Save'], expected: 'Leg ideas' },
    { path: 'post/reel', presses: ['Post options', 'Report', /^Spam/], expected: 'Send report' },
    { path: 'reels/reel', presses: ['Unmute'], expected: 'Mute' },
    { path: 'stories/ana', expected: 'New PR' },
    { path: 'stories/sam', presses: ['No views yet'], expected: 'Ana Stone' },
    { path: 'create', presses: ['Delete draft', 'Cancel'], expected: 'Continue reel' },
    { path: 'drafts/photo/edit', presses: ['Crop', 'Text'], expected: 'Edit text' },
    { path: 'drafts/reel/edit', presses: ['Music'], expected: 'Original sound' },
    { path: 'drafts/photo/details', presses: ['Tag people'], expected: 'Ana Stone' },
    { path: 'drafts/transformation/transformation', expected: 'Change before photo' },
    { path: 'inbox', expected: 'Morning crew' },
    { path: 'inbox/new-group', presses: ['Choose people'], expected: 'Ana Stone' },
    { path: 'chat/crew', presses: ['Ana Stone: Squats at six?'], expected: 'Copy' },
    {
        path: 'chat/crew',
        presses: ['Play voice note', 'Record a voice note'],
        expected: 'Stop recording',
    },
    { path: 'chat/crew/settings', expected: 'Leave group' },
    { path: 'message/message3/photo', expected: 'Full-size photo' },
    { path: 'message/message4/view-once', expected: 'Full-size photo' },
    { path: 'explore', expected: 'Leg day' },
    {
        path: 'explore',
        presses: ['Leg day'],
        routeName: 'ExplorePosts',
        expected: 'Photo 1 of 2 by ana',
    },
    { path: 'search', expected: 'Ana Stone' },
    { path: 'member/ana', expected: 'Leg day' },
    { path: 'member/ana/posts/photo', expected: 'Photo 1 of 2 by ana' },
    { path: 'member/sam/connections/followers', expected: 'Remove ana' },
    { path: 'progress/streak', expected: '45-day challenge' },
    { path: 'progress/tracker', presses: ['Add entry'], expected: 'Save' },
    { path: 'progress/wrap', expected: 'Calorie balance' },
    { path: 'tracker/steps', expected: /^Steps chart/ },
    { path: 'meet/swipe', expected: 'Ana, 30' },
    { path: 'matches', expected: 'Chat with Ana Stone' },
    { path: 'dating-profile', presses: ['Preview'], expected: 'Sam, 30' },
    { path: 'meet/gym', presses: ['Edit check-in'], expected: 'Friends only' },
    { path: 'meet/nearby', expected: 'Ana Stone' },
    { path: 'gym/forge', presses: ['Collaborators'], expected: /invited you/ },
    { path: 'gym/forge', presses: ['Leg day'], routeName: 'GymPosts', expected: 'Post by ana' },
    { path: 'gym/forge/training-now', expected: 'Ana Stone' },
    { path: 'check-ins', expected: 'Forge Stone' },
    { path: 'trainer-profile', expected: '1 Mill Lane' },
    { path: 'collaborations', expected: 'Waiting for you' },
    { path: 'you', expected: 'Leg day' },
    { path: 'edit-profile', presses: [/^Home gym,/], expected: 'Remove gym' },
    { path: 'saved', expected: 'Leg ideas' },
    { path: 'saved/legs', expected: 'Leg day' },
    {
        path: 'saved/legs',
        presses: ['Leg day'],
        routeName: 'SavedPosts',
        expected: 'Photo 1 of 2 by ana',
    },
    { path: 'settings', presses: ['Confirm your email'], expected: 'Send code' },
    { path: 'settings/notifications', expected: /not set up/ },
    { path: 'settings/password', expected: 'Save password' },
    { path: 'settings/blocked', expected: 'Unblock ana' },
    {
        path: 'settings/delete-account',
        presses: ['Delete my account'],
        expected: 'Current password',
    },
];

const GYM_CASES = [
    { path: 'gym-admin', expected: 'Today, 0 check-ins' },
    { path: 'gym-admin/edit', expected: 'Latitude' },
    { path: 'gym-admin/trainers', expected: 'Remove ana' },
    { path: 'gym-admin/hidden', expected: 'Leg day' },
];

const MODERATOR_CASES = [
    { path: 'moderation/open', expected: 'Buy followers' },
    { path: 'moderation/log', expected: 'Banned account' },
    { path: 'moderation/case/case', expected: 'Reported video' },
];

export default [
    ...extendCases(SIGNED_OUT_CASES, { stage: 'signedOut', userId: null }),
    {
        stage: 'onboarding',
        userId: 'onboarding',
        path: 'setup',
        presses: ['Gym'],
        expected: 'Latitude',
    },
    { stage: 'banned', userId: 'banned', path: 'banned', expected: 'Your account has been banned' },
    ...MEMBER_CASES,
    ...extendCases(GYM_CASES, { userId: 'forge' }),
    ...extendCases(MODERATOR_CASES, { userId: 'mo' }),
];
