/** An inline notice with an optional action. */
import InfoCircle from 'iconsax-react-nativejs/dist/esm/InfoCircle';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme.js';
import AppText from './AppText.js';
import Touchable from './Touchable.js';

const VARIANTS = {
    info: { backgroundColor: colors.tint, accent: colors.action, role: 'status' },
    warning: { backgroundColor: colors.streakTint, accent: colors.streak, role: 'status' },
    danger: { backgroundColor: colors.dangerTint, accent: colors.danger, role: 'alert' },
};

export default function Banner({
    message,
    actionLabel,
    onAction,
    variant = 'info',
    icon: Icon = InfoCircle,
    style,
}) {
    const { backgroundColor, accent, role } = VARIANTS[variant];
    return (
        <View style={[styles.banner, { backgroundColor }, style]}>
            <Icon size={20} variant="Bold" color={accent} />
            <AppText
                variant="label"
                role={role}
                aria-live="polite"
                color={variant === 'danger' ? accent : colors.text}
                style={styles.message}
            >
                {message}
            </AppText>
            {Boolean(actionLabel) && (
                <Touchable label={actionLabel} style={styles.action} onPress={onAction}>
                    <AppText variant="link" color={accent}>
                        {actionLabel}
                    </AppText>
                </Touchable>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {
        minHeight: sizes.touchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: 14,
        borderRadius: radii.bubble,
    },
    message: { flex: 1, paddingVertical: spacing.md },
    action: { alignItems: 'flex-end' },
});
