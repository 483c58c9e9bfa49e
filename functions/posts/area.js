/** Publishing, changing and listing posts. */
import editCaption from './editCaption.js';
import getPosts from './getPosts.js';
import listMemberPosts from './listMemberPosts.js';
import listTaggedMembers from './listTaggedMembers.js';
import publishPost from './publishPost.js';
import removeDeletedPostMedia from './removeDeletedPostMedia.js';
import removeOwnTag from './removeOwnTag.js';

export default {
    actions: { editCaption, getPosts, listMemberPosts, listTaggedMembers, removeOwnTag },
    triggers: { posts: [publishPost, removeDeletedPostMedia] },
    // Publishing a video transcodes it.
    triggerOptions: { posts: { memory: '4GiB', cpu: 2, concurrency: 8, timeoutSeconds: 540 } },
};
