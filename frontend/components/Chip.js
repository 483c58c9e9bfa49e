/** A small selectable label. Pass role 'checkbox' where several can be selected. */
import { StyleSheet, View } from 'react-native';
import { colors, opacities, radii, spacing } from '../theme.js';
import AppText from './AppText.js';
import Touchable from './Touchable.js';

export default function Chip({
    label,
    accessibilityLabel = label,
    icon: Icon,
    isSelected,
    disabled,
    ...touchableProps
}) {
    const color = isSelected ? colors.onAction : colors.text;
    return (
        <Touchable
            label={accessibilityLabel}
            isSelected={isSelected}
            disabled={disabled}
            style={styles.target}
            {...touchableProps}
        >
            <View style={[styles.chip, isSelected && styles.selected, disabled && styles.disabled]}>
                {Icon && <Icon size={16} variant="Bold" color={color} />}
                <AppText variant="chip" color={color} style={styles.label}>
                    {label}
                </AppText>
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    target: { maxWidth: '100%' },
    chip: {
        minHeight: 36,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        paddingHorizontal: spacing.lg,
        borderRadius: radii.chip,
        backgroundColor: colors.surface,
    },
    label: { flexShrink: 1 },
    selected: { backgroundColor: colors.action },
    disabled: { opacity: opacities.disabled },
});
