/** Live lists of conversations. In the app, a conversation is the member's own inbox entry. */
import { limit, orderBy, where } from 'firebase/firestore';
import queryClient from '../cache/queryClient.js';
import watchRecords from '../firebase/watchRecords.js';

const KEY_PREFIX = 'conversations';
const INBOX_PAGE_SIZE = 25;
const MAX_UNREAD_CONVERSATIONS = 100;

const FOLDER_FILTERS = {
    all: where('isRequest', '==', false),
    groups: where('kind', '==', 'group'),
    requests: where('isRequest', '==', true),
};

const toConversation = (inboxEntry) => ({ ...inboxEntry, id: inboxEntry.conversationId });

function createQuery(userId, { name, constraints, ...options }) {
    return {
        queryKey: [KEY_PREFIX, name],
        toItem: toConversation,
        subscribe: (maxCount, observer) =>
            watchRecords(
                'inboxEntries',
                [where('userId', '==', userId), ...constraints, limit(maxCount)],
                observer,
            ),
        ...options,
    };
}

/** @param folder 'all', 'groups' or 'requests'. */
export function getInboxQuery(userId, folder) {
    return createQuery(userId, {
        name: folder,
        constraints: [FOLDER_FILTERS[folder], orderBy('activityAt', 'desc')],
        pageSize: INBOX_PAGE_SIZE,
        meta: { isPinned: folder === 'all' },
    });
}

export function getUnreadConversationsQuery(userId) {
    return createQuery(userId, {
        name: 'unread',
        constraints: [
            FOLDER_FILTERS.all,
            where('isMuted', '==', false),
            where('unreadCount', '>', 0),
            orderBy('unreadCount', 'desc'),
        ],
        pageSize: MAX_UNREAD_CONVERSATIONS,
    });
}

/** A list of one conversation, which becomes empty when the member is no longer in it. */
export function getConversationQuery(userId, conversationId) {
    return createQuery(userId, {
        name: { conversationId },
        constraints: [where('conversationId', '==', conversationId)],
        pageSize: 1,
    });
}

/** Returns the most recently cached copy of a conversation, from any list. */
export function findCachedConversation(conversationId) {
    return queryClient
        .getQueryCache()
        .findAll({ queryKey: [KEY_PREFIX] })
        .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
        .flatMap(({ state }) => state.data ?? [])
        .find(({ id }) => id === conversationId);
}

/** Caches an inbox entry that a server action returned. Returns it as a conversation. */
export function cacheConversation(inboxEntry) {
    const conversation = toConversation(inboxEntry);
    const { queryKey } = getConversationQuery(conversation.userId, conversation.id);
    queryClient.setQueryData(queryKey, [conversation]);
    return conversation;
}
