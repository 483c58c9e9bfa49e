/** The pixels of a media item: its photo, its video, or the video's poster while it is idle. */
import getMediaUrl from '../../../backend/media/getMediaUrl.js';
import FilteredPhoto from './FilteredPhoto.js';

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

export default function MediaSource({ item, matrix, isThumbnail, onLoad }) {
    const uris = getUris(item);
    const stillUri = isThumbnail ? uris.thumbnail : uris.still;
    if (!stillUri) return null;
    return (
        <FilteredPhoto
            uri={stillUri}
            placeholderUri={isThumbnail ? undefined : uris.thumbnail}
            matrix={matrix}
            onLoad={onLoad}
        />
    );
}
