/** The report sheet's last step: a confirmation and the offer to block. */
import ShieldTick from 'iconsax-react-nativejs/dist/esm/ShieldTick';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme.js';
import Button from '../Button.js';
import EmptyState from '../EmptyState.js';

export default function ReportReceipt({ member, onBlock, onDone }) {
    return (
        <View style={styles.receipt}>
            <EmptyState
                icon={ShieldTick}
                title="Thanks for telling us"
                message="A moderator will review your report. You can also block this account, so that you no longer see each other."
                style={styles.message}
            />
            <Button
                label={`Block ${member.handle ?? member.name}`}
                variant="danger"
                onPress={onBlock}
            />
            <Button label="Done" variant="neutral" onPress={onDone} />
        </View>
    );
}

const styles = StyleSheet.create({
    receipt: { gap: spacing.sm },
    message: { padding: spacing.lg },
});
