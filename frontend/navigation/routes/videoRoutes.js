/** The full-screen story viewer and reels pager. */
import StoryViewer from '../../screens/1.7_StoryViewer.js';
import Reels from '../../screens/1.8_Reels.js';

export default [
    {
        name: 'Story',
        path: 'stories/:userId',
        component: StoryViewer,
        // Sideways swipes change the author, so they cannot also go back.
        options: { animation: 'fade', gestureEnabled: false },
    },
    { name: 'Reels', path: 'reels/:postId', component: Reels },
];
