/** Stores a password: in Firebase Auth for an email account, as a server-only hash for a phone. */
import { isEmail } from '../domain/authSchemas.js';
import { FORMAT_VERSION } from '../domain/records.js';
import { auth, db } from '../runtime/firebase.js';
import bindAddress from './bindAddress.js';
import { hashSecret, PASSWORD_PARAMETERS } from './secretHashes.js';

export default async function savePassword({ id, address }, password, context) {
    await bindAddress(id, address, context);
    if (isEmail(address)) {
        await auth.updateUser(id, { password });
    } else {
        const hash = await hashSecret(password, PASSWORD_PARAMETERS);
        await db.doc(`passwords/${id}`).set({ v: FORMAT_VERSION, hash });
    }
}
