/** The last section of Settings: who is signed in, and Sign out. */
import { StyleSheet } from 'react-native';
import signOut from '../../../backend/auth/signOut.js';
import formatAddress from '../../helper/formatAddress.js';
import runConfirmedAction from '../../helper/runConfirmedAction.js';
import useOutboxEntries from '../../hooks/useOutboxEntries.js';
import useSession from '../../hooks/useSession.js';
import { spacing } from '../../theme.js';
import AppText from '../AppText.js';
import Button from '../Button.js';

export default function SignOutSettings() {
    const { user } = useSession();
    const hasUnsentWrites = useOutboxEntries(() => true).length > 0;

    function confirmSignOut() {
        runConfirmedAction({
            title: 'Sign out?',
            message: hasUnsentWrites
                ? "Some things haven't been sent yet. They'll wait on this phone until you sign in again."
                : "You won't get notifications on this phone until you sign in again.",
            confirmLabel: 'Sign out',
            action: signOut,
        });
    }

    return (
        <>
            <Button
                label="Sign out"
                variant="danger"
                size="large"
                style={styles.button}
                onPress={confirmSignOut}
            />
            <AppText variant="caption" style={styles.address}>
                Signed in as {formatAddress(user.address)}
            </AppText>
        </>
    );
}

const styles = StyleSheet.create({
    button: { marginTop: spacing.lg },
    address: { textAlign: 'center' },
});
