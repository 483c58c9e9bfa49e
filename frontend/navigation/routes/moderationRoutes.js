/** The Moderation Queue. The server refuses its data to anyone but a moderator. */
import ModerationReview from '../../screens/5.7.1_ModerationReview.js';
import ModerationQueue from '../../screens/5.7_ModerationQueue.js';

export default [
    { name: 'ModerationQueue', path: 'moderation/:pane?', component: ModerationQueue },
    { name: 'ModerationReview', path: 'moderation/:kind/:id', component: ModerationReview },
];
