/** An icon-only button. With a `badgeCount` its accessible name is "<label>, <count> unread". */
import { StyleSheet } from 'react-native';
import { colors, opacities, radii, sizes } from '../theme.js';
import Badge from './Badge.js';
import Touchable from './Touchable.js';

const VARIANTS = {
    plain: { backgroundColor: colors.transparent, iconColor: colors.text },
    primary: { backgroundColor: colors.action, iconColor: colors.onAction },
    tinted: { backgroundColor: colors.tint, iconColor: colors.action },
    neutral: { backgroundColor: colors.surface, iconColor: colors.text },
    onPhoto: { backgroundColor: colors.darkPill, iconColor: colors.onPhoto },
};

export default function IconButton({
    icon: Icon,
    label,
    color,
    variant = 'plain',
    iconVariant = 'Linear',
    iconSize = sizes.icon,
    size = sizes.touchTarget,
    badgeCount = 0,
    disabled = false,
    style,
    ...touchableProps
}) {
    const { backgroundColor, iconColor } = VARIANTS[variant];
    const shape = { width: size, height: size, borderRadius: size * radii.avatarRatio };
    return (
        <Touchable
            label={badgeCount > 0 ? `${label}, ${badgeCount} unread` : label}
            disabled={disabled}
            style={[styles.button, shape, { backgroundColor }, disabled && styles.disabled, style]}
            {...touchableProps}
        >
            <Icon size={iconSize} variant={iconVariant} color={color ?? iconColor} />
            <Badge count={badgeCount} style={styles.badge} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { alignItems: 'center' },
    badge: { position: 'absolute', top: 2, right: 0 },
    disabled: { opacity: opacities.disabled },
});
