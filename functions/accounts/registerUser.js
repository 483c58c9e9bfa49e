/** Checks the age of an email account that the Auth SDK created, and creates its User document. */
import findUserByAddress from '../auth/findUserByAddress.js';
import { registrationSchema } from '../domain/accountSchemas.js';
import { ADDRESS_TAKEN_MESSAGE } from '../domain/authSchemas.js';
import UserError from '../domain/UserError.js';
import { rejectBannedAddress } from '../moderation/bannedAddresses.js';
import { auth } from '../runtime/firebase.js';
import { ignoreExistingDocument } from '../runtime/writeConflicts.js';
import createUserDocument from './createUserDocument.js';
import deleteSignUp from './deleteSignUp.js';
import requireAdult from './requireAdult.js';

/** Reads the Auth record, because the ID token of a refused sign-up outlives it. */
async function loadSignUpEmail({ viewer, token }) {
    const [authUser] = (await auth.getUsers([{ uid: viewer.id }])).users;
    if (!authUser?.email || token.firebase.sign_in_provider !== 'password') {
        throw new UserError('Sign up with an email or phone number.', {
            code: 'permission-denied',
        });
    }
    if (await findUserByAddress(authUser.email)) {
        throw new UserError(ADDRESS_TAKEN_MESSAGE, { code: 'already-exists' });
    }
    await rejectBannedAddress(authUser.email);
    return authUser.email;
}

async function registerUser(registration, context) {
    const { viewer } = context;
    // A repeated call must not change the birth date or delete the account.
    if (viewer.status) return;

    try {
        requireAdult(registration, context);
        const user = {
            userId: viewer.id,
            address: await loadSignUpEmail(context),
            isAddressConfirmed: false,
            birthDate: registration.birthDate,
        };
        await createUserDocument(user, context).catch(ignoreExistingDocument);
    } catch (error) {
        if (error instanceof UserError) await deleteSignUp(viewer.id, context);
        throw error;
    }
}

export default { schema: registrationSchema, access: 'signedIn', handler: registerUser };
