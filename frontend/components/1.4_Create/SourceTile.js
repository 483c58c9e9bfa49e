/** A tile that starts taking or picking a photo or video. */
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme.js';
import AppText from '../AppText.js';
import Touchable from '../Touchable.js';

export const IMPORTING_LABEL = 'Getting it ready…';

const BADGE_SIZE = 56;

export default function SourceTile({
    icon: Icon,
    label,
    description,
    isLoading,
    style,
    ...touchableProps
}) {
    return (
        <Touchable
            isWide
            label={label}
            accessibilityHint={description}
            aria-busy={isLoading}
            style={[styles.tile, style]}
            {...touchableProps}
        >
            <View style={styles.badge}>
                {isLoading ? (
                    <ActivityIndicator aria-hidden color={colors.action} />
                ) : (
                    <Icon size={28} variant="Bold" color={colors.action} />
                )}
            </View>
            <AppText variant="name">{label}</AppText>
            <AppText variant="caption">{isLoading ? IMPORTING_LABEL : description}</AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    tile: {
        alignItems: 'center',
        gap: 2,
        paddingVertical: spacing.lg,
        borderRadius: radii.card,
        backgroundColor: colors.surface,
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
});
