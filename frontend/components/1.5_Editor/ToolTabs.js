/** The bar of tools at the bottom of the Editor. */
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../theme.js';
import ToolButton from './ToolButton.js';

export default function ToolTabs({ tools, value, onChange }) {
    const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.xs);
    return (
        <View role="tablist" aria-label="Tools" style={[styles.tabs, { paddingBottom }]}>
            {tools.map(({ id, icon, label }) => (
                <ToolButton
                    key={id}
                    role="tab"
                    icon={icon}
                    label={label}
                    isSelected={id === value}
                    onPress={() => onChange(id)}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    tabs: {
        flexDirection: 'row',
        paddingTop: 2,
        paddingHorizontal: spacing.sm,
        borderTopWidth: StyleSheet.hairlineWidth,
        borderColor: colors.hairline,
    },
});
