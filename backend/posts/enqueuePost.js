/** Queues a post. Each `media` item has a local `uri` and `thumbnailUri`, a kind and a size. */
import { getUtcOffsetMin } from '../../functions/domain/time.js';
import enqueueWrite from '../outbox/enqueueWrite.js';

const DEFAULT_FIELDS = {
    caption: '',
    category: null,
    gymId: null,
    taggedUserIds: [],
    musicTrackId: null,
};

export default function enqueuePost({ media, ...fields }) {
    const tappedAt = Date.now();
    return enqueueWrite({
        type: 'post',
        payload: {
            ...DEFAULT_FIELDS,
            ...fields,
            media: media.map(({ uri, thumbnailUri, ...item }) => item),
            tappedAt,
            utcOffsetMin: getUtcOffsetMin(tappedAt),
        },
        files: media.flatMap(({ uri, thumbnailUri, kind }) => [
            { uri, kind },
            { uri: thumbnailUri, kind: 'image' },
        ]),
    });
}
