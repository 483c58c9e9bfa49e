/** Listens to the page of messages that are older than the message `cursor`. */
import { noop } from 'es-toolkit';
import { toMessage } from './messageOrder.js';
import watchMessages from './watchMessages.js';

const PAGE_SIZE = 50;

/** A page has a listener only while it is near the viewport. */
const toOlderMessage = (record) => ({ ...toMessage(record), canBeStale: true });

/** @param onPage Receives `{ messages, hasMore }`. */
export default function watchOlderMessages(conversation, cursor, onPage) {
    const range = { previousMessage: cursor, maxCount: PAGE_SIZE };
    return watchMessages(conversation, range, {
        onData: (records) =>
            onPage({
                messages: records.map(toOlderMessage),
                hasMore: records.length === PAGE_SIZE,
            }),
        // The listener of the newest messages reports the connection's state.
        onDisconnect: noop,
        onDenied: () => onPage({ messages: [], hasMore: false }),
    });
}
