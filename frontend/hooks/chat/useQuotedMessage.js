/** Returns the message that a reply quotes: null if it is gone, or undefined until that is known. */
import { useEffect, useState } from 'react';
import watchMessage from '../../../backend/chat/watchMessage.js';

/** @param loadedMessage The chat's own copy, if it has one. It includes a queued unsend. */
export default function useQuotedMessage(messageId, loadedMessage) {
    const [watched, setWatched] = useState(null);
    const needsListener = !loadedMessage || (loadedMessage.canBeStale && !loadedMessage.deletedAt);

    useEffect(() => {
        if (!needsListener) return undefined;
        return watchMessage(messageId, (message) => setWatched({ messageId, message }));
    }, [needsListener, messageId]);

    // A recycled row still holds the result for its previous message.
    return needsListener && watched?.messageId === messageId ? watched.message : loadedMessage;
}
