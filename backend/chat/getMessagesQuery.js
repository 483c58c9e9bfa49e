/** The live list of a conversation's newest messages, newest first. */
import { toMessage } from './messageOrder.js';
import watchMessages from './watchMessages.js';

const PAGE_SIZE = 30;

/**
 * @param lastMessage The message after which older pages start, if any are loaded. The list then
 * ends there instead of at a limit, where each new message would open a gap.
 */
export default function getMessagesQuery(conversation, lastMessage) {
    return {
        queryKey: ['messages', conversation.id, conversation.historyStartsAt],
        listenerKey: lastMessage?.id,
        pageSize: PAGE_SIZE,
        toItem: toMessage,
        isCacheable: (message) => !message.vanish,
        subscribe: (maxCount, observer) =>
            watchMessages(conversation, { lastMessage, maxCount }, observer),
    };
}
