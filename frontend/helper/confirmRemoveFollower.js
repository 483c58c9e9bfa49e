/** Asks, then removes one of the member's followers. */
import removeFollower from '../../backend/follows/removeFollower.js';
import runConfirmedAction from './runConfirmedAction.js';

export default function confirmRemoveFollower({ id, handle }) {
    return runConfirmedAction({
        title: `Remove ${handle}?`,
        message: "They'll stop following you, and won't be told.",
        confirmLabel: 'Remove',
        action: () => removeFollower(id),
        successMessage: `${handle} no longer follows you.`,
    });
}
