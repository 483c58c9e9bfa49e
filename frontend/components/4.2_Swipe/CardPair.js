/** Two small tilted cards joined by a heart. Decorative. */
import Heart from 'iconsax-react-nativejs/dist/esm/Heart';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../../theme.js';

const BADGE_SIZE = 56;
const BORDER_WIDTH = 4;

export default function CardPair({ left, right }) {
    return (
        <View aria-hidden style={styles.pair}>
            <View style={[styles.card, styles.leftCard]}>
                <View style={styles.picture}>{left}</View>
            </View>
            <View style={[styles.card, styles.rightCard]}>
                <View style={styles.picture}>{right}</View>
            </View>
            <View style={styles.badge}>
                <Heart size={26} variant="Bold" color={colors.onAction} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    pair: { flexDirection: 'row', justifyContent: 'center', paddingVertical: spacing.lg },
    card: {
        width: 124,
        height: 160,
        marginHorizontal: -spacing.sm,
        padding: BORDER_WIDTH,
        borderRadius: radii.card + BORDER_WIDTH,
        backgroundColor: colors.background,
        boxShadow: shadows.floating,
    },
    leftCard: { transform: [{ rotate: '-8deg' }] },
    rightCard: { transform: [{ rotate: '8deg' }] },
    picture: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderRadius: radii.card,
        backgroundColor: colors.tint,
    },
    badge: {
        position: 'absolute',
        bottom: 0,
        width: BADGE_SIZE,
        height: BADGE_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: BORDER_WIDTH,
        borderColor: colors.background,
        borderRadius: BADGE_SIZE * radii.avatarRatio,
        backgroundColor: colors.action,
    },
});
