/** Likes. Members write their own; the server keeps the count. */
import createPostCounter from '../posts/createPostCounter.js';
import createCascadeDelete from '../runtime/createCascadeDelete.js';

export default {
    triggers: {
        likes: createPostCounter('likeCount'),
        posts: createCascadeDelete('likes', 'postId'),
    },
};
