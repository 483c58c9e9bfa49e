/** Makes the signed-in member's account private or public. */
import updateRecord from '../firebase/updateRecord.js';
import sessionStore from '../session/sessionStore.js';

export default function setPrivate(isPrivate) {
    return updateRecord(`profiles/${sessionStore.getState().userId}`, { isPrivate });
}
