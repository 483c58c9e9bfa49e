/** Live lists of conversations. In the app, a conversation is the member's own inbox entry. */
import queryClient from '../cache/queryClient.js';
import watchRecords from '../firebase/watchRecords.js';

const KEY_PREFIX = 'conversations';
const INBOX_PAGE_SIZE = 25;
const MAX_UNREAD_CONVERSATIONS = 100;

const FOLDER_FILTERS = {
    all: ['isRequest', '==', false],
    groups: ['kind', '==', 'group'],
    requests: ['isRequest', '==', true],
};

const toConversation = (inboxEntry) => ({ ...inboxEntry, id: inboxEntry.conversationId });

function createQuery(userId, { name, filters, orderField, ...options }) {
    return {
        queryKey: [KEY_PREFIX, name],
        toItem: toConversation,
        subscribe: (maxCount, observer) =>
            watchRecords(
                'inboxEntries',
                { filters: [['userId', '==', userId], ...filters], orderField, maxCount },
                observer,
            ),
        ...options,
    };
}

/** @param folder 'all', 'groups' or 'requests'. */
export function getInboxQuery(userId, folder) {
    return createQuery(userId, {
        name: folder,
        filters: [FOLDER_FILTERS[folder]],
        orderField: 'activityAt',
        pageSize: INBOX_PAGE_SIZE,
        meta: { isPinned: folder === 'all' },
    });
}

export function getUnreadConversationsQuery(userId) {
    return createQuery(userId, {
        name: 'unread',
        filters: [FOLDER_FILTERS.all, ['isMuted', '==', false], ['unreadCount', '>', 0]],
        orderField: 'unreadCount',
        pageSize: MAX_UNREAD_CONVERSATIONS,
    });
}

/** A list of one conversation, which becomes empty when the member is no longer in it. */
export function getConversationQuery(userId, conversationId) {
    return createQuery(userId, {
        name: { conversationId },
        filters: [['conversationId', '==', conversationId]],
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
