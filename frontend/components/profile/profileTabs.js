/** A profile's tabs, one for each post type that it lists. */
import ArrangeHorizontalSquare from 'iconsax-react-nativejs/dist/esm/ArrangeHorizontalSquare';
import Gallery from 'iconsax-react-nativejs/dist/esm/Gallery';
import VideoPlay from 'iconsax-react-nativejs/dist/esm/VideoPlay';

export const PROFILE_TABS = [
    {
        value: 'photo',
        label: 'Posts',
        emptyIcon: Gallery,
        createPrompt: "Share a photo from today's session.",
        createLabel: 'Create a post',
    },
    {
        value: 'reel',
        label: 'Reels',
        emptyIcon: VideoPlay,
        createPrompt: 'Show a lift in up to 60 seconds.',
        createLabel: 'Create a reel',
    },
    {
        value: 'transformation',
        label: 'Transformations',
        emptyIcon: ArrangeHorizontalSquare,
        createPrompt: 'Put a before and an after side by side.',
        createLabel: 'Create a transformation',
    },
];

/** An unknown `type`, which a link can hold, gives the first tab. */
export function getProfileTab(type) {
    return PROFILE_TABS.find((tab) => tab.value === type) ?? PROFILE_TABS[0];
}
