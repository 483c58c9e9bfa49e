/** Explore: a server-only ranked entry for each public post, and the pages that read them. */
import listExplorePosts from './listExplorePosts.js';
import rankPost from './rankPost.js';
import syncAuthorEntries from './syncAuthorEntries.js';

export default {
    actions: { listExplorePosts },
    triggers: { posts: rankPost, profiles: syncAuthorEntries },
};
