/** The root of a screen: a white background, clear of the status bar and notch. */
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../theme.js';

export default function Screen({ style, ...viewProps }) {
    const insets = useSafeAreaInsets();
    return (
        <View
            style={[styles.screen, { paddingTop: Math.max(insets.top, spacing.sm) }, style]}
            {...viewProps}
        />
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
});
