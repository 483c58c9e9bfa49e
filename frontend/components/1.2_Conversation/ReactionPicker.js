/** The reactions to choose from, above who chose which. Choosing one's own again removes it. */
import { StyleSheet, View } from 'react-native';
import { REACTION_EMOJIS } from '../../../functions/domain/chatSchemas.js';
import { getSenderName } from '../../../functions/domain/messageText.js';
import { listReactions } from '../../helper/chat/conversationText.js';
import joinLabels from '../../helper/joinLabels.js';
import { colors, radii, spacing } from '../../theme.js';
import AppText from '../AppText.js';
import Touchable from '../Touchable.js';

export default function ReactionPicker({ message, conversation, onSelect }) {
    const ownEmoji = message.reactions?.[conversation.userId];
    const reactionLabels = listReactions(message, conversation).map(
        ({ userId, emoji }) => `${emoji} ${getSenderName(userId, conversation)}`,
    );

    return (
        <View style={styles.picker}>
            <View style={styles.emojis}>
                {REACTION_EMOJIS.map((emoji) => (
                    <Touchable
                        key={emoji}
                        label={`React with ${emoji}`}
                        isSelected={emoji === ownEmoji}
                        style={[styles.emoji, emoji === ownEmoji && styles.selected]}
                        onPress={() => onSelect(emoji === ownEmoji ? null : emoji)}
                    >
                        <AppText variant="stat" allowFontScaling={false}>
                            {emoji}
                        </AppText>
                    </Touchable>
                ))}
            </View>
            {reactionLabels.length > 0 && (
                <AppText variant="secondary">{joinLabels(...reactionLabels)}</AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    picker: { gap: spacing.sm, marginBottom: spacing.xs },
    emojis: { flexDirection: 'row', justifyContent: 'space-between' },
    emoji: { alignItems: 'center', borderRadius: radii.pill },
    selected: { backgroundColor: colors.otherBubble },
});
