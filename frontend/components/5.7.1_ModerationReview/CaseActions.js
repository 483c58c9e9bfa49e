/** Dismiss, Remove and Ban. The last two ask which rule was broken. */
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import decideCase from '../../../backend/moderation/decideCase.js';
import { describeDecision } from '../../helper/moderationText.js';
import showError from '../../helper/showError.js';
import showToast from '../../helper/showToast.js';
import { spacing } from '../../theme.js';
import Button from '../Button.js';
import DecisionSheet from './DecisionSheet.js';

export default function CaseActions({ openCase, onDecided, onRefused }) {
    const { member, reasons, targetType } = openCase;
    const [sheetAction, setSheetAction] = useState(null);
    const { mutate, isPending } = useMutation({
        mutationFn: (decision) => decideCase(openCase, decision),
        onSuccess: (_result, { action }) =>
            showToast(`${describeDecision({ action, targetType })}. You can undo it in the log.`),
        onError: showError,
        onSettled: () => setSheetAction(null),
    });
    // Callbacks passed to mutate are skipped if the moderator has left the screen.
    const submitDecision = (decision) =>
        mutate(decision, { onSuccess: onDecided, onError: () => onRefused() });

    return (
        <View style={styles.buttons}>
            <Button
                label="Dismiss"
                variant="neutral"
                isLoading={isPending && !sheetAction}
                style={styles.button}
                onPress={() => submitDecision({ action: 'dismiss', reason: reasons[0] })}
            />
            {member && (
                <Button
                    label="Remove"
                    variant="tinted"
                    style={styles.button}
                    onPress={() => setSheetAction('remove')}
                />
            )}
            {member && !member.isBanned && (
                <Button
                    label="Ban"
                    variant="danger"
                    style={styles.button}
                    onPress={() => setSheetAction('ban')}
                />
            )}
            {sheetAction && (
                <DecisionSheet
                    action={sheetAction}
                    openCase={openCase}
                    isPending={isPending}
                    onSubmit={submitDecision}
                    onClose={() => setSheetAction(null)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    button: { minWidth: 88, flexGrow: 1 },
});
