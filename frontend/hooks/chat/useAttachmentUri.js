/** Returns the URI of a message's photo or voice note: the phone's copy while it is queued. */
import getMediaUrl from '../../../backend/media/getMediaUrl.js';
import useLocalFileUri from '../useLocalFileUri.js';

export default function useAttachmentUri({ media, isQueued, localFileName }) {
    const localUri = useLocalFileUri(localFileName);
    return isQueued ? localUri : getMediaUrl(media.id);
}
