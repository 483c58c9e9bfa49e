/** Matches and the Dating Profile. Swipe is a pane of the Meet tab. */
export default [
    { name: 'Matches', path: 'matches' },
    { name: 'DatingProfile', path: 'dating-profile' },
];
