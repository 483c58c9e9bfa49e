/** The layout of a form field: label above, grey box around `children`, error or hint below. */
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme.js';
import AppText from './AppText.js';
import FieldError from './FieldError.js';

export default function FieldFrame({ label, counter, error, hint, isFocused, style, children }) {
    return (
        <View style={[styles.field, style]}>
            <View style={styles.labelRow}>
                <AppText variant="labelStrong" style={styles.label}>
                    {label}
                </AppText>
                {counter}
            </View>
            <View style={[styles.box, isFocused && styles.focused, error && styles.invalid]}>
                {children}
            </View>
            {error ? (
                <FieldError message={error} />
            ) : (
                Boolean(hint) && <AppText variant="caption">{hint}</AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: 6 },
    labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    label: { flex: 1 },
    box: {
        minHeight: sizes.field,
        flexDirection: 'row',
        alignItems: 'center',
        borderWidth: 1.5,
        borderColor: colors.surface,
        borderRadius: radii.field,
        backgroundColor: colors.surface,
    },
    focused: { borderColor: colors.action },
    invalid: { borderColor: colors.danger },
});
