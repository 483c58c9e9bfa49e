/** The state under the member's own message: failed, pending, or the last message's receipt. */
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme.js';
import AppText from '../AppText.js';
import FailedWriteActions from '../FailedWriteActions.js';

export default function MessageStatus({ outboxEntry, receipt }) {
    if (outboxEntry?.state === 'failed') {
        return (
            <View style={styles.failure}>
                <AppText variant="error" role="alert" style={styles.reason}>
                    Not sent. {outboxEntry.errorMessage}
                </AppText>
                <FailedWriteActions entry={outboxEntry} />
            </View>
        );
    }
    if (!outboxEntry && !receipt) return null;
    return (
        <View style={styles.status}>
            {outboxEntry && <Clock size={13} color={colors.secondaryText} />}
            <AppText variant="caption">{outboxEntry ? 'Pending' : receipt}</AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    failure: { alignItems: 'flex-end', marginTop: spacing.xs },
    reason: { textAlign: 'right' },
    status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: spacing.xs },
});
