/** Creates the account of an address proved by a code: a phone, or an email that Auth refused. */
import createUserDocument from '../accounts/createUserDocument.js';
import deleteSignUp from '../accounts/deleteSignUp.js';
import requireAdult from '../accounts/requireAdult.js';
import { ADDRESS_TAKEN_MESSAGE, codeSchema, signUpSchema } from '../domain/authSchemas.js';
import UserError from '../domain/UserError.js';
import { rejectBannedAddress } from '../moderation/bannedAddresses.js';
import { db } from '../runtime/firebase.js';
import consumeCode from './consumeCode.js';
import createSession from './createSession.js';
import findUserByAddress from './findUserByAddress.js';
import savePassword from './savePassword.js';

const schema = signUpSchema.extend({ code: codeSchema });

async function signUpWithCode({ address, password, code, ...registration }, context) {
    requireAdult(registration, context);
    await consumeCode({ address, purpose: 'signUp', code }, context);
    await rejectBannedAddress(address);

    const existingUser = await findUserByAddress(address);
    const isAddressFree = !existingUser || (await deleteSignUp(existingUser.id, context));
    if (!isAddressFree) throw new UserError(ADDRESS_TAKEN_MESSAGE, { code: 'already-exists' });

    const userId = db.collection('users').doc().id;
    await savePassword({ id: userId, address }, password, context);
    await createUserDocument(
        { userId, address, isAddressConfirmed: true, birthDate: registration.birthDate },
        context,
    );
    return createSession(userId);
}

export default { schema, access: 'public', handler: signUpWithCode };
