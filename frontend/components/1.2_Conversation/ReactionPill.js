/** A message's reactions, overlapping the bottom edge of its bubble. */
import { uniq } from 'es-toolkit';
import { Pressable, StyleSheet } from 'react-native';
import { listReactions } from '../../helper/chat/conversationText.js';
import { colors, radii, spacing } from '../../theme.js';
import AppText from '../AppText.js';

const HIT_SLOP = 10;

export default function ReactionPill({ message, conversation, onPress }) {
    const reactions = listReactions(message, conversation);
    if (reactions.length === 0) return null;

    const emojis = uniq(reactions.map(({ emoji }) => emoji)).join('');
    const text = reactions.length > 1 ? `${emojis} ${reactions.length}` : emojis;
    return (
        <Pressable
            role="button"
            aria-label={`Reactions: ${text}`}
            hitSlop={HIT_SLOP}
            style={({ pressed }) => [styles.pill, pressed && styles.pressed]}
            onPress={onPress}
        >
            <AppText variant="labelStrong">{text}</AppText>
        </Pressable>
    );
}

const styles = StyleSheet.create({
    pill: {
        marginTop: -spacing.sm,
        marginHorizontal: spacing.sm,
        paddingVertical: spacing.xs,
        paddingHorizontal: spacing.sm,
        borderRadius: radii.pill,
        backgroundColor: colors.background,
    },
    pressed: { backgroundColor: colors.tint },
});
