/** Centers the app in a phone-width column when the window is wider than a phone. */
import { StyleSheet, View } from 'react-native';
import { colors, sizes } from '../theme.js';

export default function AppFrame({ children }) {
    return (
        <View style={styles.window}>
            <View role="main" style={styles.column}>
                {children}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    window: { flex: 1, alignItems: 'center', backgroundColor: colors.windowBackground },
    column: {
        flex: 1,
        width: '100%',
        maxWidth: sizes.maxContentWidth,
        overflow: 'hidden',
        backgroundColor: colors.background,
    },
});
