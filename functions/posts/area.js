/** Publishing posts and resolving references to them. */
import getPosts from './getPosts.js';
import publishPost from './publishPost.js';
import removeDeletedPostMedia from './removeDeletedPostMedia.js';

export default {
    actions: { getPosts },
    triggers: { posts: [publishPost, removeDeletedPostMedia] },
};
