/** Deletes an Auth record, which its owner or an earlier attempt may have deleted already. */
import { auth } from '../runtime/firebase.js';

export default async function deleteAuthUser(userId) {
    await auth.deleteUser(userId).catch((error) => {
        if (error.code !== 'auth/user-not-found') throw error;
    });
}
