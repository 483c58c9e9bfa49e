/** Routes of the Explore deck and of Saved. */
export default [
    { name: 'ExplorePosts', path: 'explore/:category/:postId' },
    { name: 'Saved', path: 'saved' },
    { name: 'SavedFolder', path: 'saved/:folderId' },
    { name: 'SavedPosts', path: 'saved/:folderId/:postId' },
];
