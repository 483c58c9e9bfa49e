/** Confirms the signed-in caller's own address by a code. The new session is a recent sign-in. */
import { codeEntrySchema } from '../domain/authSchemas.js';
import { db } from '../runtime/firebase.js';
import consumeCode from './consumeCode.js';
import createSession from './createSession.js';

async function confirmAddress({ code }, context) {
    const { viewer } = context;
    await consumeCode({ address: viewer.address, purpose: 'confirm', code }, context);
    await db.doc(`users/${viewer.id}`).update({ isAddressConfirmed: true });
    return createSession(viewer.id);
}

// A banned member also signs in again, to delete their account.
export default { schema: codeEntrySchema, access: 'signedIn', handler: confirmAddress };
