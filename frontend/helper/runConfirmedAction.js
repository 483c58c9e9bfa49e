/** Asks before a destructive `action`, runs it and reports the outcome. Returns whether it ran. */
import confirmAction from './confirmAction.js';
import showError from './showError.js';
import showToast from './showToast.js';

export default async function runConfirmedAction({ action, successMessage, ...dialog }) {
    if (!(await confirmAction({ isDestructive: true, ...dialog }))) return false;
    try {
        await action();
    } catch (error) {
        showError(error);
        return false;
    }
    if (successMessage) showToast(successMessage);
    return true;
}
