/** One message with its sender, reactions and delivery state. */
import More from 'iconsax-react-nativejs/dist/esm/More';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { findParticipant, getSenderName } from '../../../functions/domain/messageText.js';
import { colors, spacing } from '../../theme.js';
import AppText from '../AppText.js';
import Avatar from '../Avatar.js';
import IconButton from '../IconButton.js';
import MessageBubble from './MessageBubble.js';
import MessageStatus from './MessageStatus.js';
import ReactionPill from './ReactionPill.js';
import SwipeToReply from './SwipeToReply.js';

const AVATAR_SIZE = 28;

function MessageRow({ row, conversation, isHighlighted, onReply, onOpenOptions, onJump }) {
    const { message, quotedMessage, isRunStart, isRunEnd, receipt } = row;
    const isOwn = message.senderId === conversation.userId;
    const showsSender = conversation.kind === 'group' && !isOwn;
    const hasOptions = !message.isQueued && !message.deletedAt;
    const swipeOffset = useSharedValue(0);

    function openOptions() {
        // A browser ends a swipe made with a mouse by pressing the bubble.
        if (hasOptions && swipeOffset.get() === 0) onOpenOptions(message.id);
    }

    const rowStyle = [
        styles.row,
        isOwn ? styles.own : styles.other,
        showsSender && styles.indented,
        isRunEnd && styles.runEnd,
        isHighlighted && styles.highlighted,
    ];

    return (
        <SwipeToReply
            offset={swipeOffset}
            isEnabled={hasOptions}
            style={rowStyle}
            onReply={() => onReply(message.id)}
        >
            {showsSender && isRunStart && (
                <AppText variant="tiny" numberOfLines={1} style={styles.senderName}>
                    {getSenderName(message.senderId, conversation)}
                </AppText>
            )}
            <View style={[styles.line, isOwn && styles.ownLine]}>
                {showsSender && isRunEnd && (
                    <Avatar
                        member={findParticipant(message.senderId, conversation)}
                        size={AVATAR_SIZE}
                        style={styles.avatar}
                    />
                )}
                <MessageBubble
                    message={message}
                    quotedMessage={quotedMessage}
                    conversation={conversation}
                    onOpenOptions={openOptions}
                    onJump={onJump}
                />
                {hasOptions && !message.body && (
                    <IconButton
                        icon={More}
                        iconSize={16}
                        label="Message options"
                        color={colors.idleIcon}
                        onPress={openOptions}
                    />
                )}
            </View>
            <ReactionPill message={message} conversation={conversation} onPress={openOptions} />
            {isOwn && !message.deletedAt && <MessageStatus message={message} receipt={receipt} />}
        </SwipeToReply>
    );
}

export default memo(MessageRow);

const styles = StyleSheet.create({
    row: { paddingHorizontal: spacing.gutter, paddingVertical: 2 },
    runEnd: { paddingBottom: spacing.sm },
    highlighted: { backgroundColor: colors.skySoft },
    own: { alignItems: 'flex-end' },
    other: { alignItems: 'flex-start' },
    indented: { paddingLeft: spacing.gutter + AVATAR_SIZE + spacing.sm },
    senderName: { marginLeft: spacing.md, marginBottom: 2 },
    line: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center' },
    ownLine: { flexDirection: 'row-reverse' },
    avatar: { position: 'absolute', bottom: 0, left: -(AVATAR_SIZE + spacing.sm) },
});
