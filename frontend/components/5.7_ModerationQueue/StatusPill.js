/** A small label on a grey card. An urgent one is red and has an icon. */
import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme.js';
import AppText from '../AppText.js';

export default function StatusPill({ label, isUrgent = false }) {
    return (
        <View style={[styles.pill, isUrgent && styles.urgent]}>
            {isUrgent && <Danger size={14} variant="Bold" color={colors.onAction} />}
            <AppText
                variant="chip"
                color={isUrgent ? colors.onAction : colors.text}
                style={styles.label}
            >
                {label}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    pill: {
        flexShrink: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        paddingHorizontal: spacing.md,
        paddingVertical: 5,
        borderRadius: radii.chip,
        backgroundColor: colors.background,
    },
    urgent: { backgroundColor: colors.danger },
    label: { flexShrink: 1 },
});
