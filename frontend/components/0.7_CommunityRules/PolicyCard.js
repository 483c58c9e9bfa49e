/** One point of a policy page: an icon, a title and a paragraph. */
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme.js';
import AppText from '../AppText.js';
import Card from '../Card.js';

export default function PolicyCard({ icon: Icon, title, text }) {
    return (
        <Card>
            <View style={styles.titleRow}>
                <Icon size={22} variant="Bold" color={colors.action} />
                <AppText variant="heading" role="heading" aria-level={2} style={styles.title}>
                    {title}
                </AppText>
            </View>
            <AppText color={colors.secondaryText}>{text}</AppText>
        </Card>
    );
}

const styles = StyleSheet.create({
    titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    title: { flex: 1 },
});
