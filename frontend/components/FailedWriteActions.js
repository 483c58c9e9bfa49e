/** Retry and Discard for a failed outbox entry. */
import { StyleSheet, View } from 'react-native';
import discardWrite from '../../backend/outbox/discardWrite.js';
import retryWrite from '../../backend/outbox/retryWrite.js';
import runConfirmedAction from '../helper/runConfirmedAction.js';
import { spacing } from '../theme.js';
import Button from './Button.js';

export default function FailedWriteActions({ entry }) {
    function confirmDiscard() {
        runConfirmedAction({
            title: 'Discard this?',
            message: "It hasn't been sent, and will be removed from your phone.",
            confirmLabel: 'Discard',
            action: () => discardWrite(entry),
        });
    }

    return (
        <View style={styles.actions}>
            <Button label="Retry" size="small" onPress={() => retryWrite(entry)} />
            <Button label="Discard" size="small" variant="muted" onPress={confirmDiscard} />
        </View>
    );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', gap: spacing.xs } });
