/**
 * Recomputes previews and unread counts from a conversation's newest messages, then sends pushes.
 * It is idempotent and takes no lock: in a burst one refresh wins and covers the others.
 */
import { isMessageUnread, isMessageVisible } from '../../domain/chat.js';
import { toMessagePreview } from '../../domain/messageText.js';
import { toRecord } from '../../domain/records.js';
import { db } from '../../runtime/firebase.js';
import { isConflict } from '../../runtime/writeConflicts.js';
import { queryByConversation } from '../chatRefs.js';
import sendMessagePush from './sendMessagePush.js';

const FIRST_PAGE_SIZE = 10;
const MAX_UNREAD_COUNT = 100;

async function loadNewestMessages(conversationId, oldestReadAt) {
    const query = queryByConversation('messages', conversationId).orderBy('createdAt', 'desc');
    const firstPage = await query.limit(FIRST_PAGE_SIZE).get();
    const hasOlderUnread =
        firstPage.size === FIRST_PAGE_SIZE &&
        toRecord(firstPage.docs.at(-1)).createdAt > oldestReadAt;
    const { docs, readTime } = hasOlderUnread
        ? await query.limit(MAX_UNREAD_COUNT).get()
        : firstPage;
    return { messages: docs.map(toRecord), readTime };
}

function summarizeMessages(messages, entry) {
    const visibleMessages = messages.filter((message) => isMessageVisible(message, entry));
    const unreadMessages = visibleMessages.filter((message) => isMessageUnread(message, entry));
    const [lastMessage] = visibleMessages;
    const messageToPush = unreadMessages.find(({ createdAt }) => createdAt > entry.notifiedAt);
    const changes = {
        lastMessage: lastMessage ? toMessagePreview(lastMessage) : null,
        unreadCount: unreadMessages.length,
        readAt: entry.readAt,
        notifiedAt: messageToPush?.createdAt ?? entry.notifiedAt,
        ...(lastMessage && { activityAt: new Date(lastMessage.createdAt) }),
    };
    return { entry, changes, messageToPush };
}

async function commitSummaries({ conversationId, changedAt, reader }) {
    const query = queryByConversation('inboxEntries', conversationId);
    const { docs } = await (reader ? query.where('userId', '==', reader.userId) : query).get();
    const isCurrent = (snapshot) => changedAt && snapshot.get('refreshedAt') >= changedAt;
    if (docs.every(isCurrent)) return [];

    const entries = docs
        .map(toRecord)
        .map((entry) => ({ ...entry, readAt: Math.max(entry.readAt, reader?.readAt ?? 0) }));
    const oldestReadAt = Math.min(...entries.map((entry) => entry.readAt));
    const { messages, readTime } = await loadNewestMessages(conversationId, oldestReadAt);
    const summaries = entries.map((entry) => summarizeMessages(messages, entry));

    const batch = db.batch();
    docs.forEach(({ ref, updateTime }, index) => {
        const changes = { ...summaries[index].changes, refreshedAt: readTime };
        batch.update(ref, changes, { lastUpdateTime: updateTime });
    });
    await batch.commit();
    return summaries;
}

/**
 * @param request `{ conversationId, changedAt?, reader? }`. `changedAt` is the commit Timestamp of
 * the change to cover. `reader` (`{ userId, readAt }`) limits the refresh to that member's entry.
 */
export default async function refreshInbox(request, context) {
    let summaries;
    try {
        summaries = await commitSummaries(request);
    } catch (error) {
        if (!isConflict(error)) throw error;
        return refreshInbox(request, context);
    }
    const pushes = summaries
        .filter(({ entry, messageToPush }) => messageToPush && !entry.isMuted && !entry.isRequest)
        .map(({ entry, messageToPush }) => sendMessagePush(messageToPush, entry, context));
    await Promise.all(pushes);
}
