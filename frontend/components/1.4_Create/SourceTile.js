/** A large button that opens the camera or the gallery. */
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme.js';
import AppText from '../AppText.js';
import Touchable from '../Touchable.js';

const BADGE_SIZE = 56;

export default function SourceTile({
    icon: Icon,
    label,
    description,
    isPrimary = false,
    isLoading,
    style,
    ...touchableProps
}) {
    const iconColor = isPrimary ? colors.onAction : colors.action;
    return (
        <Touchable
            isWide
            label={label}
            accessibilityHint={description}
            aria-busy={isLoading}
            style={[styles.tile, isPrimary && styles.primaryTile, style]}
            {...touchableProps}
        >
            <View style={[styles.badge, isPrimary && styles.primaryBadge]}>
                {isLoading ? (
                    <ActivityIndicator aria-hidden color={iconColor} />
                ) : (
                    <Icon size={28} variant="Bold" color={iconColor} />
                )}
            </View>
            <AppText variant={isPrimary ? 'heading' : 'name'}>{label}</AppText>
            <AppText variant={isPrimary ? 'secondary' : 'caption'} style={styles.description}>
                {isLoading ? 'Getting it ready…' : description}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    tile: {
        alignItems: 'center',
        gap: 2,
        padding: spacing.lg,
        borderRadius: radii.card,
        backgroundColor: colors.surface,
    },
    primaryTile: {
        paddingVertical: spacing.xxl,
        borderRadius: radii.post,
        backgroundColor: colors.tint,
    },
    badge: {
        width: BADGE_SIZE,
        height: BADGE_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        marginBottom: spacing.sm,
        borderRadius: BADGE_SIZE * radii.avatarRatio,
        backgroundColor: colors.background,
    },
    primaryBadge: { backgroundColor: colors.action },
    description: { textAlign: 'center' },
});
