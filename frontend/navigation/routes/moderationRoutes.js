/** The Moderation Queue. The server refuses its data to anyone but a moderator. */
export default [
    { name: 'ModerationQueue', path: 'moderation/:pane?' },
    { name: 'ModerationReview', path: 'moderation/:kind/:id' },
];
