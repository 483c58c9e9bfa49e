/** Records that the member was shown every match made up to `seenUntil`, in ms. */
import callAction from '../firebase/callAction.js';

export default function markMatchesSeen(seenUntil) {
    return callAction('dating', 'markMatchesSeen', { seenUntil });
}
