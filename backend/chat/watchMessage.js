/** Listens to one message. `onMessage` receives null once it is deleted or hidden by the rules. */
import { noop } from 'es-toolkit';
import subscribeWithBackoff from '../firebase/subscribeWithBackoff.js';
import watchRecord from '../firebase/watchRecord.js';

export default function watchMessage(messageId, onMessage) {
    return subscribeWithBackoff(
        (onRecord, onError) => watchRecord(`messages/${messageId}`, onRecord, onError),
        { onData: onMessage, onDisconnect: noop, onDenied: () => onMessage(null) },
    );
}
