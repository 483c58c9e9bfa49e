/** A conversation in the Inbox: who it is with, its last message and its unread count. */
import { useNavigation } from '@react-navigation/native';
import Ghost from 'iconsax-react-nativejs/dist/esm/Ghost';
import Heart from 'iconsax-react-nativejs/dist/esm/Heart';
import VolumeSlash from 'iconsax-react-nativejs/dist/esm/VolumeSlash';
import { StyleSheet, View } from 'react-native';
import {
    getConversationPreview,
    getConversationTitle,
} from '../../helper/chat/conversationText.js';
import formatElapsedTime from '../../helper/formatElapsedTime.js';
import useNow from '../../hooks/useNow.js';
import { colors, radii, spacing } from '../../theme.js';
import AppText from '../AppText.js';
import Badge from '../Badge.js';
import ConversationAvatar from '../chat/ConversationAvatar.js';
import Touchable from '../Touchable.js';

const MARK_SIZE = 15;

export default function InboxRow({ conversation }) {
    const navigation = useNavigation();
    const { id, kind, unreadCount, isMuted, vanish, activityAt } = conversation;
    const isUnread = unreadCount > 0;
    const title = getConversationTitle(conversation);
    const preview = getConversationPreview(conversation);
    const elapsedTime = formatElapsedTime(activityAt, useNow());
    const labelParts = [
        title,
        kind === 'match' && 'match',
        isUnread && `${unreadCount} unread`,
        isMuted && 'muted',
        preview,
        elapsedTime,
    ];

    return (
        <Touchable
            isWide
            label={labelParts.filter(Boolean).join(', ')}
            style={styles.row}
            onPress={() => navigation.navigate('Conversation', { conversationId: id })}
        >
            <ConversationAvatar conversation={conversation} size={52} />
            <View style={styles.lines}>
                <View style={styles.line}>
                    <AppText variant="name" numberOfLines={1} style={styles.title}>
                        {title}
                    </AppText>
                    <View style={styles.marks}>
                        {kind === 'match' && (
                            <Heart size={MARK_SIZE} variant="Bold" color={colors.liked} />
                        )}
                        {vanish && <Ghost size={MARK_SIZE} color={colors.secondaryText} />}
                        {isMuted && <VolumeSlash size={MARK_SIZE} color={colors.secondaryText} />}
                    </View>
                    <AppText variant="caption" color={isUnread ? colors.action : undefined}>
                        {elapsedTime}
                    </AppText>
                </View>
                <View style={styles.line}>
                    <AppText
                        variant="secondary"
                        color={isUnread ? colors.text : undefined}
                        numberOfLines={1}
                        style={styles.preview}
                    >
                        {preview}
                    </AppText>
                    <Badge count={unreadCount} style={isMuted ? styles.mutedBadge : styles.badge} />
                </View>
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        gap: 12,
        minHeight: 80,
        marginBottom: spacing.sm,
        paddingVertical: spacing.md,
        paddingLeft: 14,
        paddingRight: spacing.lg,
        borderRadius: radii.card,
        backgroundColor: colors.surface,
    },
    lines: { flex: 1, gap: 3 },
    line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    title: { flexShrink: 1 },
    marks: { flexGrow: 1, flexDirection: 'row', gap: spacing.xs },
    preview: { flex: 1 },
    badge: { backgroundColor: colors.action },
    mutedBadge: { backgroundColor: colors.secondaryText },
});
