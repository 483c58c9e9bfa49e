/** What members watch full screen: stories, with their viewers and expiry, and reels. */
import createCascadeDelete from '../runtime/createCascadeDelete.js';
import listReels from '../video/listReels.js';
import listAuthorStories from './listAuthorStories.js';
import listStoryViewers from './listStoryViewers.js';
import listTrayStories from './listTrayStories.js';
import purgeExpiredStories from './purgeExpiredStories.js';

export default {
    actions: { listAuthorStories, listReels, listStoryViewers, listTrayStories },
    triggers: { posts: createCascadeDelete('storyViews', 'postId') },
    sweeps: [purgeExpiredStories],
};
