/** A label above controls that need no grey box, with the error or a hint below. */
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme.js';
import AppText from '../AppText.js';

export default function FieldGroup({ label, error, hint, children }) {
    return (
        <View style={styles.group}>
            <AppText variant="labelStrong">{label}</AppText>
            {children}
            {Boolean(hint) && !error && <AppText variant="caption">{hint}</AppText>}
            {Boolean(error) && (
                <AppText variant="error" role="alert" aria-live="polite">
                    {error}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    group: { gap: spacing.xs },
});
