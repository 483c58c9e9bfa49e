/** The heading of a group of rows or cards, with an optional action on its `right`. */
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme.js';
import AppText from './AppText.js';

export default function SectionTitle({ children, right, style }) {
    return (
        <View style={[styles.row, style]}>
            <AppText variant="heading" role="heading" aria-level={2} style={styles.title}>
                {children}
            </AppText>
            {right}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingTop: spacing.sm },
    title: { flex: 1 },
});
