/** Replaces a password after a code proves the address, and ends every earlier session. */
import { addressSchema, codeSchema, passwordChangeSchema } from '../domain/authSchemas.js';
import { db } from '../runtime/firebase.js';
import authenticateByCode from './authenticateByCode.js';
import createSession from './createSession.js';
import revokeSessions from './revokeSessions.js';
import savePassword from './savePassword.js';

const schema = passwordChangeSchema.extend({ address: addressSchema, code: codeSchema });

async function resetPassword({ address, code, password }, context) {
    const user = await authenticateByCode({ address, purpose: 'reset', code }, context);
    await savePassword(user, password, context);
    await revokeSessions(user.id);
    await db.doc(`users/${user.id}`).update({ isAddressConfirmed: true });
    return createSession(user.id);
}

export default { schema, access: 'public', handler: resetPassword };
