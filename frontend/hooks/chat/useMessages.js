/** A conversation's messages, oldest first, with the member's queued writes applied. */
import { useMemo, useState } from 'react';
import { shallow } from 'zustand/shallow';
import getMessagesQuery from '../../../backend/chat/getMessagesQuery.js';
import { isQueuedMessageOf } from '../../../backend/chat/waitForEarlierMessages.js';
import { isMessageVisible } from '../../../functions/domain/chat.js';
import {
    applyQueuedEdits,
    listUndeliveredEntries,
    toPendingMessage,
} from '../../helper/chat/queuedMessages.js';
import useLiveList from '../useLiveList.js';
import useOutboxEntries from '../useOutboxEntries.js';

const isQueuedEdit = ({ type, state }) =>
    ['reaction', 'unsend'].includes(type) && state !== 'failed';

export default function useMessages(conversation) {
    const list = useLiveList(getMessagesQuery(conversation));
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

    return { list, messages };
}
