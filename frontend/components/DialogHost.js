/** Draws the dialog that confirmAction requests. App mounts it once. */
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { resolveDialog, useDialogStore } from '../helper/confirmAction.js';
import useDismissRequest from '../hooks/useDismissRequest.js';
import { colors, radii, shadows, spacing } from '../theme.js';
import AppText from './AppText.js';
import Button from './Button.js';

function cancelDialog() {
    resolveDialog(false);
}

export default function DialogHost() {
    const { dialog, isOpen } = useDialogStore();
    useDismissRequest(cancelDialog, isOpen);
    if (!isOpen) {
        return null;
    }
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            animationType="fade"
            aria-label={dialog.title}
            onRequestClose={cancelDialog}
        >
            <View style={styles.scrim}>
                <View
                    role="alertdialog"
                    tabIndex={-1}
                    aria-label={dialog.title}
                    style={styles.dialog}
                >
                    <ScrollView
                        alwaysBounceVertical={false}
                        contentContainerStyle={styles.textColumn}
                    >
                        <AppText variant="title" role="heading" style={styles.centered}>
                            {dialog.title}
                        </AppText>
                        {Boolean(dialog.message) && (
                            <AppText color={colors.secondaryText} style={styles.centered}>
                                {dialog.message}
                            </AppText>
                        )}
                    </ScrollView>
                    <Button
                        label={dialog.confirmLabel}
                        variant={dialog.isDestructive ? 'danger' : 'primary'}
                        onPress={() => resolveDialog(true)}
                    />
                    <Button label={dialog.cancelLabel} variant="neutral" onPress={cancelDialog} />
                </View>
            </View>
        </Modal>
    );
}

const styles = StyleSheet.create({
    scrim: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        padding: spacing.xl,
        backgroundColor: colors.scrim,
    },
    dialog: {
        width: '100%',
        maxWidth: 340,
        maxHeight: '90%',
        outlineStyle: 'solid',
        outlineWidth: 0,
        gap: spacing.sm,
        padding: 20,
        borderRadius: radii.sheet,
        backgroundColor: colors.background,
        boxShadow: shadows.floating,
    },
    textColumn: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.md },
    centered: { textAlign: 'center' },
});
