/** Creates the account of an address proved by a code: a phone, or an email that Auth refused. */
import { randomUUID } from 'node:crypto';
import createUserDocument from '../accounts/createUserDocument.js';
import deleteSignUp from '../accounts/deleteSignUp.js';
import requireAdult from '../accounts/requireAdult.js';
import { codeSchema, isEmail, signUpSchema } from '../domain/authSchemas.js';
import UserError from '../domain/UserError.js';
import { auth } from '../runtime/firebase.js';
import consumeCode from './consumeCode.js';
import createSession from './createSession.js';
import findUserByAddress from './findUserByAddress.js';
import savePassword from './savePassword.js';

const schema = signUpSchema.extend({ code: codeSchema });

/** Takes an address back from an unfinished sign-up, or an account that set it through the SDK. */
async function releaseIdentifier(identifier, context) {
    const [holder] = (await auth.getUsers([identifier])).users;
    if (!holder) return;
    const isDeleted = await deleteSignUp(holder.uid, context);
    if (isDeleted) return;
    // The Admin SDK can replace an email but cannot remove one.
    const replacement = identifier.email
        ? { email: `${randomUUID()}@released.invalid` }
        : { phoneNumber: null };
    await auth.updateUser(holder.uid, replacement);
}

async function signUpWithCode({ address, password, code, ...registration }, context) {
    requireAdult(registration, context);
    await consumeCode({ address, purpose: 'signUp', code }, context);

    const existingUser = await findUserByAddress(address);
    if (existingUser && existingUser.status !== 'onboarding') {
        throw new UserError(`${address} already has an account. Sign in or reset your password.`, {
            code: 'already-exists',
        });
    }
    const identifier = isEmail(address) ? { email: address } : { phoneNumber: address };
    await releaseIdentifier(identifier, context);

    const { uid } = await auth.createUser(identifier);
    await savePassword({ id: uid, address }, password);
    await createUserDocument(
        { userId: uid, address, isAddressConfirmed: true, birthDate: registration.birthDate },
        context,
    );
    return createSession(uid);
}

export default { schema, access: 'public', handler: signUpWithCode };
