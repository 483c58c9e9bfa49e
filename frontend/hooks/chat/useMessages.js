/** A conversation's messages, oldest first, with the member's queued writes applied. */
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { shallow } from 'zustand/shallow';
import { isQueuedMessageOf } from '../../../backend/chat/waitForEarlierMessages.js';
import { isMessageVisible } from '../../../functions/domain/chat.js';
import {
    applyQueuedEdits,
    listUndeliveredEntries,
    toPendingMessage,
} from '../../helper/chat/queuedMessages.js';
import useOutboxEntries from '../useOutboxEntries.js';
import useMessageHistory from './useMessageHistory.js';

const OLDEST_SAMPLE_SIZE = 30;
const MIN_VISIBLE_COUNT = 15;

const isQueuedEdit = ({ type, state }) =>
    ['reaction', 'unsend'].includes(type) && state !== 'failed';

export default function useMessages(conversation) {
    const list = useMessageHistory(conversation);
    const queuedEntries = useOutboxEntries((entry) => isQueuedMessageOf(conversation.id, entry));
    const queuedEdits = useOutboxEntries(isQueuedEdit);

    const [undeliveredEntries, setUndeliveredEntries] = useState([]);
    const nextEntries = listUndeliveredEntries({
        previousEntries: undeliveredEntries,
        queuedEntries,
        deliveredMessages: list.items,
    });
    if (!shallow(nextEntries, undeliveredEntries)) setUndeliveredEntries(nextEntries);

    const messages = useMemo(() => {
        const delivered = list.items
            .filter((message) => isMessageVisible(message, conversation))
            .map((message) => applyQueuedEdits(message, queuedEdits, conversation.userId))
            .reverse();
        const pending = undeliveredEntries.map((entry) =>
            toPendingMessage(entry, conversation.userId),
        );
        return [...delivered, ...pending];
    }, [list.items, conversation, queuedEdits, undeliveredEntries]);

    // Hidden members' messages can fill a page, and then no scroll event asks for the next.
    const oldestVisibleCount = list.items
        .slice(-OLDEST_SAMPLE_SIZE)
        .filter((message) => isMessageVisible(message, conversation)).length;
    const needsOlder = list.hasMore && oldestVisibleCount < MIN_VISIBLE_COUNT;
    const loadOlder = useEffectEvent(() => list.loadMore());
    useEffect(() => {
        if (needsOlder) loadOlder();
    }, [needsOlder, list.items.length]);

    return { list, messages };
}
