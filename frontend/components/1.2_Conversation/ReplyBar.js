/** Shows, above the composer, which message is being replied to. */
import { StyleSheet, View } from 'react-native';
import { describeMessage, getSenderName } from '../../../functions/domain/messageText.js';
import { isolateText } from '../../helper/joinLabels.js';
import { colors, spacing } from '../../theme.js';
import CloseIcon from '../CloseIcon.js';
import IconButton from '../IconButton.js';
import { OTHER_PALETTE } from './bubblePalettes.js';
import Quote from './Quote.js';

export default function ReplyBar({ message, conversation, onCancel }) {
    const isOwn = message.senderId === conversation.userId;
    const senderName = isOwn
        ? 'yourself'
        : isolateText(getSenderName(message.senderId, conversation));
    return (
        <View style={styles.bar}>
            <Quote
                title={`Replying to ${senderName}`}
                text={describeMessage(message, conversation)}
                palette={OTHER_PALETTE}
                style={styles.quote}
            />
            <IconButton
                icon={CloseIcon}
                iconSize={20}
                label="Cancel reply"
                color={colors.secondaryText}
                onPress={onCancel}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.md },
    quote: { flex: 1 },
});
