/** Marks Activity as read up to the time `until`, in ms. */
import callAction from '../firebase/callAction.js';

export default function markActivityRead(until) {
    return callAction('activity', 'markActivityRead', { until });
}
