/** Retry and Discard for a failed outbox entry. */
import { StyleSheet, View } from 'react-native';
import discardWrite from '../../backend/outbox/discardWrite.js';
import retryWrite from '../../backend/outbox/retryWrite.js';
import confirmAction from '../helper/confirmAction.js';
import showError from '../helper/showError.js';
import { spacing } from '../theme.js';
import Button from './Button.js';

export default function FailedWriteActions({ entry }) {
    async function confirmDiscard() {
        const isConfirmed = await confirmAction({
            title: 'Discard this?',
            message: "It hasn't been sent, and will be removed from your phone.",
            confirmLabel: 'Discard',
            isDestructive: true,
        });
        if (isConfirmed) await discardWrite(entry).catch(showError);
    }

    return (
        <View style={styles.actions}>
            <Button label="Retry" size="small" onPress={() => retryWrite(entry)} />
            <Button label="Discard" size="small" variant="muted" onPress={confirmDiscard} />
        </View>
    );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', gap: spacing.xs } });
