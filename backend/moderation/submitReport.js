/** Reports `{ targetType, targetId, reason, details }` to the moderators. */
import callAction from '../firebase/callAction.js';

export default function submitReport(report) {
    return callAction('moderation', 'submitReport', report);
}
