/** Reverses a logged decision after asking, or says who already did. */
import { useMutation } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import undoDecision from '../../../backend/moderation/undoDecision.js';
import confirmAction from '../../helper/confirmAction.js';
import { formatHandle } from '../../helper/moderationText.js';
import showError from '../../helper/showError.js';
import showToast from '../../helper/showToast.js';
import AppText from '../AppText.js';
import Button from '../Button.js';

const EFFECTS = {
    dismiss: 'The reports return to the queue.',
    remove: 'The content comes back, and its reports return to the queue.',
    ban: 'The account comes back, and its reports return to the queue.',
};

function showOutcome(isRestored) {
    showToast(
        isRestored ? 'Undone.' : 'Reports reopened. The rest has since been changed or deleted.',
    );
}

export default function UndoButton({ decision, onUndone }) {
    const { mutate, isPending } = useMutation({
        mutationFn: () => undoDecision(decision.id),
        onSuccess: showOutcome,
        onError: showError,
    });

    async function confirmUndo() {
        const isConfirmed = await confirmAction({
            title: 'Undo this decision?',
            message: EFFECTS[decision.action],
            confirmLabel: 'Undo',
        });
        if (isConfirmed) mutate(undefined, { onSuccess: onUndone });
    }

    if (decision.isUndone) {
        return (
            <AppText variant="secondary" style={styles.undone}>
                Undone by {formatHandle(decision.undoneBy)}
            </AppText>
        );
    }
    return (
        <Button
            label="Undo decision"
            variant="tinted"
            size="large"
            isLoading={isPending}
            onPress={confirmUndo}
        />
    );
}

const styles = StyleSheet.create({
    undone: { textAlign: 'center' },
});
