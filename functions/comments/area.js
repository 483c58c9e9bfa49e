/** Comments. Members write their own; the server lists and counts them. */
import createPostCounter from '../posts/createPostCounter.js';
import createCascadeDelete from '../runtime/createCascadeDelete.js';
import deleteBlockedComments from './deleteBlockedComments.js';
import deleteInvalidComment from './deleteInvalidComment.js';
import listComments from './listComments.js';
import removeComment from './removeComment.js';

export default {
    actions: { listComments, removeComment },
    triggers: {
        blocks: deleteBlockedComments,
        comments: [deleteInvalidComment, createPostCounter('commentCount')],
        posts: createCascadeDelete('comments', 'postId'),
    },
};
