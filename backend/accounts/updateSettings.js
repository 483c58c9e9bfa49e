/** Changes owner-written fields of the signed-in member's User document. */
import updateRecord from '../firebase/updateRecord.js';
import sessionStore from '../session/sessionStore.js';

export default function updateSettings(fields) {
    return updateRecord(`users/${sessionStore.getState().userId}`, fields);
}
