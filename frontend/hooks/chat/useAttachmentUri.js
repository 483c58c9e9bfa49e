/** Returns the URI of a message's photo or voice note: the phone's copy while it is queued. */
import getMediaUrl from '../../../backend/media/getMediaUrl.js';
import useLocalFileUri from '../useLocalFileUri.js';

export default function useAttachmentUri({ media, outboxEntry }) {
    const localUri = useLocalFileUri(outboxEntry?.files[0]?.name);
    return outboxEntry ? localUri : getMediaUrl(media.id);
}
