/** The message that a reply quotes. A reply stores only its id, so unsending removes the quote too. */
import { StyleSheet } from 'react-native';
import { isMessageVisible } from '../../../functions/domain/chat.js';
import { describeMessage, getSenderName } from '../../../functions/domain/messageText.js';
import useQuotedMessage from '../../hooks/chat/useQuotedMessage.js';
import { spacing } from '../../theme.js';
import Touchable from '../Touchable.js';
import Quote from './Quote.js';

export default function QuotedMessage({ messageId, loadedMessage, conversation, palette, onJump }) {
    const message = useQuotedMessage(messageId, loadedMessage);
    const isAvailable =
        message?.conversationId === conversation.id && isMessageVisible(message, conversation);

    const fallbackText = message === undefined ? 'Earlier message' : 'Message unavailable';
    const title = isAvailable ? getSenderName(message.senderId, conversation) : 'Reply';
    const text = isAvailable ? describeMessage(message, conversation) : fallbackText;

    return (
        <Touchable
            isWide
            label={`Quoted message: ${text}`}
            disabled={!isAvailable}
            style={styles.quote}
            onPress={() => onJump(message)}
        >
            <Quote title={title} text={text} palette={palette} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    quote: { paddingTop: spacing.md, paddingHorizontal: 13 },
});
