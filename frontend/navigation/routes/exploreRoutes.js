/** Routes of the Explore deck and of Saved. */
import ExplorePosts from '../../screens/2.0_ExplorePosts.js';
import SavedFolder from '../../screens/5.2.1_SavedFolder.js';
import SavedPosts from '../../screens/5.2.2_SavedPosts.js';
import Saved from '../../screens/5.2_Saved.js';

export default [
    { name: 'ExplorePosts', path: 'explore/:category/:postId', component: ExplorePosts },
    { name: 'Saved', path: 'saved', component: Saved },
    { name: 'SavedFolder', path: 'saved/:folderId', component: SavedFolder },
    { name: 'SavedPosts', path: 'saved/:folderId/:postId', component: SavedPosts },
];
