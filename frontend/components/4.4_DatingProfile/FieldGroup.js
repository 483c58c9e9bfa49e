/** A label above controls that need no grey box, with the error or a hint below. */
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme.js';
import AppText from '../AppText.js';
import FieldError from '../FieldError.js';

export default function FieldGroup({ label, error, hint, children }) {
    return (
        <View style={styles.group}>
            <AppText variant="labelStrong">{label}</AppText>
            {children}
            {Boolean(hint) && !error && <AppText variant="caption">{hint}</AppText>}
            {Boolean(error) && <FieldError message={error} />}
        </View>
    );
}

const styles = StyleSheet.create({
    group: { gap: spacing.xs },
});
