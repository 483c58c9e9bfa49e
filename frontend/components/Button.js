/** A labelled button. It fills its parent's width in a column; pass `style` to flex it in a row. */
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, opacities, radii, sizes, spacing } from '../theme.js';
import AppText from './AppText.js';
import Touchable from './Touchable.js';

const VARIANTS = {
    primary: { backgroundColor: colors.action, color: colors.onAction },
    tinted: { backgroundColor: colors.tint, color: colors.action },
    neutral: { backgroundColor: colors.surface, color: colors.text },
    plain: { backgroundColor: colors.transparent, color: colors.action },
    muted: { backgroundColor: colors.transparent, color: colors.secondaryText },
    danger: { backgroundColor: colors.dangerTint, color: colors.danger },
};
const SIZES = {
    small: { minHeight: 34, borderRadius: radii.chip, paddingHorizontal: 14 },
    medium: { minHeight: sizes.touchTarget, borderRadius: radii.button, paddingHorizontal: 18 },
    large: { minHeight: sizes.field, borderRadius: radii.button, paddingHorizontal: 18 },
};
const ICON_SIZE = 18;

export default function Button({
    label,
    accessibilityLabel = label,
    variant = 'primary',
    size = 'medium',
    icon: Icon,
    isLoading = false,
    disabled = false,
    style,
    ...touchableProps
}) {
    const { backgroundColor, color } = VARIANTS[variant];
    return (
        <Touchable
            label={accessibilityLabel}
            aria-busy={isLoading}
            disabled={disabled || isLoading}
            isWide={size === 'large'}
            style={[styles.target, style]}
            {...touchableProps}
        >
            <View
                style={[styles.fill, SIZES[size], { backgroundColor }, disabled && styles.disabled]}
            >
                <View style={[styles.content, isLoading && styles.hidden]}>
                    {Icon && <Icon size={ICON_SIZE} color={color} />}
                    <AppText
                        variant={size === 'small' ? 'labelStrong' : 'button'}
                        color={color}
                        style={styles.label}
                    >
                        {label}
                    </AppText>
                </View>
                {isLoading && (
                    <ActivityIndicator aria-hidden color={color} style={StyleSheet.absoluteFill} />
                )}
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    target: { borderRadius: radii.button },
    fill: { justifyContent: 'center', paddingVertical: spacing.xs },
    content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
    label: { minWidth: 0, flexShrink: 1, textAlign: 'center' },
    hidden: { opacity: 0 },
    disabled: { opacity: opacities.disabled },
});
