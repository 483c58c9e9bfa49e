/** The pixels of a media item: its photo, its video, or the video's poster while it is idle. */
import getMediaUrl from '../../../backend/media/getMediaUrl.js';
import useIsMuted from '../../hooks/useIsMuted.js';
import FilteredPhoto from './FilteredPhoto.js';
import VideoPlayer from './VideoPlayer.js';

/** A draft's item has local URIs; a published one has media ids. */
function getUris(item) {
    if (item.uris) return item.uris;
    const stillId = item.kind === 'video' ? (item.posterId ?? item.thumbnailId) : item.id;
    return {
        source: getMediaUrl(item.id),
        still: getMediaUrl(stillId),
        thumbnail: getMediaUrl(item.thumbnailId),
    };
}

/**
 * @param isActive Plays a video. `isPreloaded` mounts its player without playing.
 * @param isSilent Mutes a video whatever the mute switch says, as when its post has music.
 * @param onLoad Called when a photo has loaded.
 * @param onError Called when the photo or video fails to load.
 * @param playerProps See VideoPlayer.
 */
export default function MediaSource({
    item,
    matrix,
    isThumbnail,
    isActive = false,
    isPreloaded = false,
    isSilent = false,
    onLoad,
    onError,
    ...playerProps
}) {
    const isMuted = useIsMuted();
    const uris = getUris(item);

    if (item.kind === 'video' && uris.source && (isActive || isPreloaded)) {
        return (
            <VideoPlayer
                uri={uris.source}
                posterUri={uris.still}
                isPlaying={isActive}
                isMuted={isMuted || isSilent}
                onError={onError}
                {...playerProps}
            />
        );
    }

    const stillUri = isThumbnail ? uris.thumbnail : uris.still;
    if (!stillUri) return null;
    return (
        <FilteredPhoto
            uri={stillUri}
            placeholderUri={isThumbnail ? undefined : uris.thumbnail}
            matrix={item.kind === 'video' ? undefined : matrix}
            onLoad={onLoad}
            onError={onError}
        />
    );
}
