/** Asks before declining, withdrawing or ending the collaboration with `member`, then does it. */
import { endCollaboration } from '../../backend/gyms/collaborationActions.js';
import runConfirmedAction from './runConfirmedAction.js';

const DIALOGS_BY_STATE = {
    received: {
        title: 'Decline to collaborate?',
        message: "They won't be notified.",
        confirmLabel: 'Decline',
        successMessage: 'Declined.',
    },
    sent: {
        title: 'Withdraw your request?',
        message: 'You can ask again later.',
        confirmLabel: 'Withdraw',
        successMessage: 'Request withdrawn.',
    },
    accepted: {
        title: 'End this collaboration?',
        message: 'Posts you made together stay with their author, and no longer name you both.',
        confirmLabel: 'End',
        successMessage: 'Collaboration ended.',
    },
};

export default function confirmEndCollaboration(member, state) {
    return runConfirmedAction({
        ...DIALOGS_BY_STATE[state],
        action: () => endCollaboration(member.id),
    });
}
