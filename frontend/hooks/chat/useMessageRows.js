/** The rows of a chat, with the unread separator and the receipt. */
import { useMemo, useState } from 'react';
import getReadersQuery from '../../../backend/chat/getReadersQuery.js';
import { isMessageUnread } from '../../../functions/domain/chat.js';
import buildMessageRows from '../../helper/chat/buildMessageRows.js';
import { describeReceipt } from '../../helper/chat/conversationText.js';
import createRowCache from '../../helper/chat/createRowCache.js';
import useLiveList from '../useLiveList.js';

function findFirstUnread(messages, conversation) {
    if (conversation.unreadCount === 0 || conversation.isRequest) return undefined;
    return messages.find((message) => isMessageUnread(message, conversation));
}

export default function useMessageRows(conversation, messages, hasOlder) {
    const [conversationAtOpen] = useState(conversation);
    const [reuseRows] = useState(createRowCache);
    const readers = useLiveList(getReadersQuery(conversation.id));

    const lastMessage = messages.at(-1);
    const isLastOwn = lastMessage?.senderId === conversation.userId;
    const receipt = isLastOwn ? describeReceipt(lastMessage, readers.items, conversation) : null;

    return useMemo(() => {
        const firstUnreadId = findFirstUnread(messages, conversationAtOpen)?.id;
        return reuseRows(buildMessageRows(messages, { hasOlder, firstUnreadId, receipt }));
    }, [messages, hasOlder, receipt, conversationAtOpen, reuseRows]);
}
