/** Lays out tiles side by side at equal height. */
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme.js';

export default function TileRow({ children }) {
    return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.md },
});
