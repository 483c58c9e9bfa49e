/** The scrolling messages. It opens at the newest and keeps its position when older ones load. */
import { FlashList } from '@shopify/flash-list';
import { pick } from 'es-toolkit';
import ArrowDown2 from 'iconsax-react-nativejs/dist/esm/ArrowDown2';
import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import getReadersQuery from '../../../backend/chat/getReadersQuery.js';
import { isMessageUnread } from '../../../functions/domain/chat.js';
import buildMessageRows from '../../helper/chat/buildMessageRows.js';
import { describeReceipt } from '../../helper/chat/conversationText.js';
import useJumpToMessage from '../../hooks/chat/useJumpToMessage.js';
import useFocusedCallback from '../../hooks/useFocusedCallback.js';
import useLiveList from '../../hooks/useLiveList.js';
import { colors, shadows, spacing } from '../../theme.js';
import IconButton from '../IconButton.js';
import EmptyConversation from './EmptyConversation.js';
import MessageRow from './MessageRow.js';
import SeparatorRow from './SeparatorRow.js';

const SCROLL_ANCHOR = {
    startRenderingFromBottom: true,
    autoscrollToBottomThreshold: 0.2,
    animateAutoScrollToBottom: false,
};
/** The other fields change with every message, which would render every row again. */
const ROW_CONVERSATION_FIELDS = [
    'id',
    'kind',
    'userId',
    'members',
    'formerMembers',
    'hiddenUserIds',
    'historyStartsAt',
];
const SEPARATOR_TYPES = ['time', 'unread', 'notice'];

export default function MessageList({ conversation, list, messages, onReply, onOpenOptions }) {
    const listRef = useRef(null);
    const readers = useLiveList(getReadersQuery(conversation.id));
    const loadOlder = useFocusedCallback(list.loadMore);
    const [isScrolledUp, setIsScrolledUp] = useState(false);
    const [conversationAtOpen] = useState(conversation);

    const rows = useMemo(() => {
        const firstUnread =
            conversationAtOpen.unreadCount > 0 && !conversationAtOpen.isRequest
                ? messages.find((message) => isMessageUnread(message, conversationAtOpen))
                : null;
        return buildMessageRows(messages, {
            hasOlder: list.hasMore,
            firstUnreadId: firstUnread?.id,
        });
    }, [messages, list.hasMore, conversationAtOpen]);
    const { targetId, jumpToMessage } = useJumpToMessage({ listRef, list, rows });

    const lastQueuedId = messages.at(-1)?.outboxEntry?.id;
    useEffect(() => {
        if (lastQueuedId) listRef.current.scrollToEnd({ animated: false });
    }, [lastQueuedId]);

    function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
        const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
        setIsScrolledUp(distanceToEnd > layoutMeasurement.height / 2);
    }

    function renderRow({ item: row }) {
        if (SEPARATOR_TYPES.includes(row.type))
            return <SeparatorRow row={row} conversation={conversation} />;
        return (
            <MessageRow
                row={row}
                conversation={pick(conversation, ROW_CONVERSATION_FIELDS)}
                receipt={row.isLast && describeReceipt(row.message, readers.items, conversation)}
                isHighlighted={row.id === targetId}
                onReply={onReply}
                onOpenOptions={onOpenOptions}
                onJump={jumpToMessage}
            />
        );
    }

    if (rows.length === 0) return <EmptyConversation conversation={conversation} list={list} />;
    return (
        <>
            <FlashList
                ref={listRef}
                role="log"
                aria-label="Messages"
                data={rows}
                renderItem={renderRow}
                keyExtractor={(row) => row.id}
                getItemType={(row) => row.type}
                maintainVisibleContentPosition={SCROLL_ANCHOR}
                keyboardDismissMode="interactive"
                keyboardShouldPersistTaps="handled"
                onStartReachedThreshold={0.5}
                onStartReached={loadOlder}
                onScroll={handleScroll}
            />
            {isScrolledUp && (
                <IconButton
                    icon={ArrowDown2}
                    iconSize={20}
                    label="Go to the newest message"
                    color={colors.action}
                    style={styles.scrollButton}
                    onPress={() => listRef.current.scrollToEnd({ animated: true })}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    scrollButton: {
        position: 'absolute',
        right: spacing.gutter,
        bottom: spacing.gutter,
        backgroundColor: colors.background,
        boxShadow: shadows.floating,
    },
});
