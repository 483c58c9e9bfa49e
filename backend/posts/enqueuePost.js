/** Queues a post. Each `media` item has a local `uri`, and a `thumbnailUri` unless it is null. */
import { getUtcOffsetMin } from '../../functions/domain/time.js';
import enqueueWrite from '../outbox/enqueueWrite.js';

export default function enqueuePost({ id, media, tappedAt, ...fields }) {
    const files = [];
    const addFile = (uri, kind) => (uri ? files.push({ uri, kind }) - 1 : null);
    const queuedMedia = media.map(({ uri, thumbnailUri, ...item }) => ({
        ...item,
        fileIndex: addFile(uri, item.kind),
        thumbnailIndex: addFile(thumbnailUri, 'image'),
    }));

    const utcOffsetMin = getUtcOffsetMin(tappedAt);
    const payload = { ...fields, media: queuedMedia, tappedAt, utcOffsetMin };
    return enqueueWrite({ type: 'post', id, payload, files });
}
