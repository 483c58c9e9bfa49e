/** Fills a screen whose layout is not known yet, and which therefore has no skeleton. */
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors } from '../theme.js';

export default function ScreenSpinner() {
    return <ActivityIndicator aria-label="Loading" color={colors.action} style={styles.spinner} />;
}

const styles = StyleSheet.create({
    spinner: { flex: 1 },
});
