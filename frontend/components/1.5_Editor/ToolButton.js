/** An icon over a short label, sharing a row equally with its siblings. */
import { StyleSheet } from 'react-native';
import { colors } from '../../theme.js';
import AppText from '../AppText.js';
import Touchable from '../Touchable.js';

export default function ToolButton({
    icon: Icon,
    label,
    accessibilityLabel = label,
    isSelected,
    ...touchableProps
}) {
    const color = isSelected ? colors.action : colors.secondaryText;
    return (
        <Touchable
            label={accessibilityLabel}
            isSelected={isSelected}
            style={styles.button}
            {...touchableProps}
        >
            <Icon size={22} variant={isSelected ? 'Bold' : 'Linear'} color={color} />
            <AppText variant="tiny" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {label}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { flex: 1, alignItems: 'center', gap: 3, minHeight: 52 },
});
