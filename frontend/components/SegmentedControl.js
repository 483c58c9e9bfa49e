/** A pill of mutually exclusive tabs. */
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme.js';
import AppText from './AppText.js';
import Touchable from './Touchable.js';

export default function SegmentedControl({ options, value, onChange, label, style }) {
    return (
        <View role="tablist" aria-label={label} style={[styles.track, style]}>
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={option.value}
                        role="tab"
                        label={option.label}
                        isSelected={isSelected}
                        style={styles.segment}
                        onPress={() => onChange(option.value)}
                    >
                        <View style={[styles.pill, isSelected && styles.selectedPill]}>
                            <AppText
                                variant="link"
                                color={isSelected ? colors.onAction : colors.secondaryText}
                                numberOfLines={1}
                                maxFontSizeMultiplier={1.3}
                            >
                                {option.label}
                            </AppText>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    track: {
        flexDirection: 'row',
        paddingHorizontal: spacing.xs,
        borderRadius: radii.pill,
        backgroundColor: colors.surface,
    },
    segment: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.xs },
    pill: {
        minHeight: 38,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: spacing.xs,
        borderRadius: radii.pill,
        backgroundColor: colors.surface,
    },
    selectedPill: { backgroundColor: colors.action },
});
