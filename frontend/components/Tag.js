/** A small read-only pill with a label, an icon or both, such as a specialty or "Needs a spot". */
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme.js';
import AppText from './AppText.js';

const VARIANTS = {
    neutral: { backgroundColor: colors.surface, color: colors.text },
    onCard: { backgroundColor: colors.background, color: colors.text },
    warning: { backgroundColor: colors.streakTint, color: colors.streak },
    danger: { backgroundColor: colors.danger, color: colors.onAction },
    onPhoto: {
        backgroundColor: colors.darkPill,
        color: colors.onPhoto,
        textVariant: 'onPhotoSmall',
    },
};

export default function Tag({
    label,
    icon: Icon,
    iconVariant = 'Bold',
    variant = 'neutral',
    numberOfLines,
    style,
}) {
    const { backgroundColor, color, textVariant = 'labelStrong' } = VARIANTS[variant];
    return (
        <View style={[styles.tag, Boolean(label) && styles.labelled, { backgroundColor }, style]}>
            {Icon && (
                <View>
                    <Icon size={label ? 14 : 16} variant={iconVariant} color={color} />
                </View>
            )}
            {Boolean(label) && (
                <AppText
                    variant={textVariant}
                    color={color}
                    numberOfLines={numberOfLines}
                    style={styles.label}
                >
                    {label}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    tag: {
        flexShrink: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 5,
        maxWidth: '100%',
        padding: 6,
        borderRadius: radii.pill,
    },
    labelled: { paddingHorizontal: spacing.md },
    label: { flexShrink: 1 },
});
