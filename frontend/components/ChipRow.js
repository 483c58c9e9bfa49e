/** A single choice of Chips: an edge-to-edge scrolling row, or wrapped lines with `isWrapped`. */
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../theme.js';
import Chip from './Chip.js';

export default function ChipRow({ options, value, onChange, label, isWrapped = false, style }) {
    const chips = (
        <View
            role="radiogroup"
            aria-label={label}
            style={[styles.chips, isWrapped ? [styles.wrapped, style] : styles.padded]}
        >
            {options.map((option) => (
                <Chip
                    key={option.value}
                    role="radio"
                    label={option.label}
                    icon={option.icon}
                    isSelected={option.value === value}
                    onPress={() => onChange(option.value)}
                />
            ))}
        </View>
    );
    if (isWrapped) {
        return chips;
    }
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={[styles.scroller, style]}
        >
            {chips}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    scroller: { flexGrow: 0, flexShrink: 0 },
    chips: { flexDirection: 'row', columnGap: 6 },
    wrapped: { flexWrap: 'wrap' },
    padded: { paddingHorizontal: spacing.gutter },
});
