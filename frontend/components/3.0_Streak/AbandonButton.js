/** Abandons the active challenge, after asking. */
import abandonChallenge from '../../../backend/streaks/abandonChallenge.js';
import runConfirmedAction from '../../helper/runConfirmedAction.js';
import Button from '../Button.js';

export default function AbandonButton({ challenge: { id, daysMet, lengthDays } }) {
    function confirmAbandon() {
        runConfirmedAction({
            title: 'Abandon this challenge?',
            message: `It will end at ${daysMet} of ${lengthDays} days and can't be resumed. You keep your streak.`,
            confirmLabel: 'Abandon',
            cancelLabel: 'Keep going',
            successMessage: 'Challenge abandoned.',
            action: () => abandonChallenge(id),
        });
    }

    return <Button isWide label="Abandon challenge" variant="muted" onPress={confirmAbandon} />;
}
