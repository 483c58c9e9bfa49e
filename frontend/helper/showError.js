/** Shows a failed action's reason in a toast. */
import describeError from './describeError.js';
import showToast from './showToast.js';

export default function showError(error) {
    showToast(describeError(error));
}
