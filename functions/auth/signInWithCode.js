/** Signs a member in with a code. Returns `{ customToken }`, or `{ resetCode }` if unconfirmed. */
import { addressSchema, codeEntrySchema } from '../domain/authSchemas.js';
import authenticateByCode from './authenticateByCode.js';
import createCode from './createCode.js';
import createSession from './createSession.js';

const schema = codeEntrySchema.extend({ address: addressSchema });

async function signInWithCode({ address, code }, context) {
    const user = await authenticateByCode({ address, purpose: 'signIn', code }, context);
    if (user.isAddressConfirmed) return createSession(user.id);

    // Whoever chose the password never proved the address, so its owner must replace it.
    return { resetCode: await createCode({ address, purpose: 'reset' }, context) };
}

export default { schema, access: 'public', handler: signInWithCode };
