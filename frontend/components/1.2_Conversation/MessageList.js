/** The scrolling messages. It opens at the newest and keeps its position when older ones load. */
import { FlashList } from '@shopify/flash-list';
import { pick } from 'es-toolkit';
import ArrowDown2 from 'iconsax-react-nativejs/dist/esm/ArrowDown2';
import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import useJumpToMessage from '../../hooks/chat/useJumpToMessage.js';
import useMessageRows from '../../hooks/chat/useMessageRows.js';
import useFocusedCallback from '../../hooks/useFocusedCallback.js';
import useStableValue from '../../hooks/useStableValue.js';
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
/** Adding a page renders every drawn row twice. This is the phones' default; a browser's is double. */
const DRAW_DISTANCE = 250;
const END_DISTANCE = 100;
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

const getRowId = (row) => row.id;
const getRowType = (row) => row.type;

/** FlashList measures every row when any prop changes, so each of its props is stable. */
export default function MessageList({ conversation, list, messages, onReply, onOpenOptions }) {
    const listRef = useRef(null);
    const isAtEndRef = useRef(true);
    const loadOlder = useFocusedCallback(list.loadMore);
    const [isScrolledUp, setIsScrolledUp] = useState(false);
    const rows = useMessageRows(conversation, messages, list.hasMore);
    const rowConversation = useStableValue(pick(conversation, ROW_CONVERSATION_FIELDS));
    const { targetId, jumpToMessage } = useJumpToMessage({ listRef, list, rows });

    const lastQueuedId = messages.at(-1)?.isQueued ? messages.at(-1).id : null;
    useEffect(() => {
        if (lastQueuedId) listRef.current.scrollToEnd({ animated: false });
    }, [lastQueuedId]);

    const { setVisibleRange } = list;
    const handleScroll = useCallback(
        ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
            // In a browser the last scroll event comes from a timer, which can outlive the list.
            if (!listRef.current) return;
            const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
            isAtEndRef.current = distanceToEnd < END_DISTANCE;
            setIsScrolledUp(distanceToEnd > layoutMeasurement.height / 2);

            const { startIndex, endIndex } = listRef.current.computeVisibleIndices();
            const [oldestRow, newestRow] = [rows[startIndex], rows[endIndex]];
            if (!oldestRow || !newestRow) return;
            setVisibleRange({ oldestAt: oldestRow.createdAt, newestAt: newestRow.createdAt });
        },
        [rows, setVisibleRange],
    );

    // FlashList does not follow its end when only the keyboard or the composer has resized it.
    const keepEndVisible = useCallback(() => {
        if (!isAtEndRef.current) return;
        listRef.current?.getNativeScrollRef().scrollToEnd({ animated: false });
    }, []);

    const renderRow = useCallback(
        ({ item: row }) =>
            SEPARATOR_TYPES.includes(row.type) ? (
                <SeparatorRow row={row} conversation={rowConversation} />
            ) : (
                <MessageRow
                    row={row}
                    conversation={rowConversation}
                    isHighlighted={row.id === targetId}
                    onReply={onReply}
                    onOpenOptions={onOpenOptions}
                    onJump={jumpToMessage}
                />
            ),
        [rowConversation, targetId, onReply, onOpenOptions, jumpToMessage],
    );

    if (rows.length === 0) return <EmptyConversation conversation={conversation} list={list} />;
    return (
        <>
            <FlashList
                ref={listRef}
                role="log"
                aria-label="Messages"
                data={rows}
                renderItem={renderRow}
                keyExtractor={getRowId}
                getItemType={getRowType}
                drawDistance={DRAW_DISTANCE}
                maintainVisibleContentPosition={SCROLL_ANCHOR}
                keyboardDismissMode="interactive"
                keyboardShouldPersistTaps="handled"
                onStartReachedThreshold={0.5}
                onStartReached={loadOlder}
                onLayout={keepEndVisible}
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
