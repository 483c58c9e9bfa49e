/** A rounded grey row that opens a screen or runs an action. */
import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import { StyleSheet, View } from 'react-native';
import { colors, opacities, radii, spacing } from '../theme.js';
import AppText from './AppText.js';
import Touchable from './Touchable.js';

export default function LinkRow({
    icon: Icon,
    label,
    description,
    value,
    right,
    isDestructive = false,
    hasChevron = !isDestructive,
    disabled,
    style,
    ...touchableProps
}) {
    return (
        <Touchable
            isWide
            label={value ? `${label}, ${value}` : label}
            accessibilityHint={description}
            disabled={disabled}
            style={[styles.row, disabled && styles.disabled, style]}
            {...touchableProps}
        >
            {Icon && <Icon size={22} color={isDestructive ? colors.danger : colors.action} />}
            <View style={styles.textColumn}>
                <AppText variant="bodyMedium" color={isDestructive ? colors.danger : colors.text}>
                    {label}
                </AppText>
                {Boolean(description) && <AppText variant="caption">{description}</AppText>}
            </View>
            {Boolean(value) && (
                <AppText variant="secondary" numberOfLines={1} style={styles.value}>
                    {value}
                </AppText>
            )}
            {right}
            {hasChevron && <ArrowRight2 size={16} color={colors.secondaryText} />}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: 56,
        flexDirection: 'row',
        gap: 12,
        paddingHorizontal: spacing.lg,
        paddingVertical: 12,
        borderRadius: radii.card,
        backgroundColor: colors.surface,
    },
    textColumn: { flex: 1 },
    value: { maxWidth: '45%' },
    disabled: { opacity: opacities.disabled },
});
