/** A post's photos, video or comparison, filling its card, and its music. */
import MusicPlayer from '../media/MusicPlayer.js';
import CompareSlider from './CompareSlider.js';
import PhotoPager from './PhotoPager.js';
import ReelPreview from './ReelPreview.js';

const COMPONENTS_BY_TYPE = { reel: ReelPreview, transformation: CompareSlider };

export default function PostMedia({ post, isActive, onPress }) {
    const Media = COMPONENTS_BY_TYPE[post.type] ?? PhotoPager;
    return (
        <>
            <Media post={post} isActive={isActive} onPress={onPress} />
            <MusicPlayer trackId={post.musicTrackId} isActive={isActive} />
        </>
    );
}
