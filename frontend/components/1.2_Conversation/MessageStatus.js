/** The state under the member's own message: failed, pending, or the last message's receipt. */
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme.js';
import AppText from '../AppText.js';
import FailedWriteActions from '../FailedWriteActions.js';

export default function MessageStatus({ message: { isQueued, failedEntry }, receipt }) {
    if (failedEntry) {
        return (
            <View style={styles.failure}>
                <AppText variant="error" role="alert" style={styles.reason}>
                    Not sent. {failedEntry.errorMessage}
                </AppText>
                <FailedWriteActions entry={failedEntry} />
            </View>
        );
    }
    if (!isQueued && !receipt) return null;
    return (
        <View style={styles.status}>
            {isQueued && <Clock size={13} color={colors.secondaryText} />}
            <AppText variant="caption">{isQueued ? 'Pending' : receipt}</AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    failure: { alignItems: 'flex-end', marginTop: spacing.xs },
    reason: { textAlign: 'right' },
    status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: spacing.xs },
});
