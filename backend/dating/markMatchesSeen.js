/** Records that the member was shown every match made up to `matchesSeenUntil`, in ms. */
import updateRecord from '../firebase/updateRecord.js';

export default function markMatchesSeen(userId, matchesSeenUntil) {
    return updateRecord(`datingProfiles/${userId}`, { matchesSeenUntil });
}
