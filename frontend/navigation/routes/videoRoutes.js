/** The full-screen story viewer and reels pager. */
export default [
    {
        name: 'Story',
        path: 'stories/:userId',
        // Sideways swipes change the author, so they cannot also go back.
        options: { animation: 'fade', gestureEnabled: false },
    },
    { name: 'Reels', path: 'reels/:postId' },
];
