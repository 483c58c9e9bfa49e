/** A centered line between bubbles: a day and time, the start of unread messages, or a notice. */
import { StyleSheet } from 'react-native';
import { describeMessage } from '../../../functions/domain/messageText.js';
import { formatMessageTime } from '../../helper/chat/buildMessageRows.js';
import useNow from '../../hooks/useNow.js';
import { colors, spacing } from '../../theme.js';
import AppText from '../AppText.js';

function getText({ type, createdAt, message }, conversation, now) {
    if (type === 'time') return formatMessageTime(createdAt, now);
    return type === 'unread' ? 'New messages' : describeMessage(message, conversation);
}

export default function SeparatorRow({ row, conversation }) {
    const now = useNow();
    const isUnread = row.type === 'unread';
    return (
        <AppText
            variant={isUnread ? 'labelStrong' : 'caption'}
            color={isUnread ? colors.action : undefined}
            style={styles.text}
        >
            {getText(row, conversation, now)}
        </AppText>
    );
}

const styles = StyleSheet.create({
    text: { paddingVertical: spacing.sm, paddingHorizontal: spacing.xxl, textAlign: 'center' },
});
