/**
 * Makes `userId`'s Auth record the one that holds `address`, creating the record if needed.
 * A client can change, delete or pre-register Auth records through the Auth SDK; this undoes that.
 */
import { randomUUID } from 'node:crypto';
import deleteSignUp from '../accounts/deleteSignUp.js';
import { isEmail } from '../domain/authSchemas.js';
import { auth } from '../runtime/firebase.js';

async function releaseAddress(holderId, address, context) {
    const isDeleted = await deleteSignUp(holderId, context);
    if (isDeleted) return;
    // The Admin SDK can replace an email but cannot remove one.
    const replacement = isEmail(address)
        ? { email: `${randomUUID()}@released.invalid` }
        : { phoneNumber: null };
    await auth.updateUser(holderId, replacement);
}

export default async function bindAddress(userId, address, context) {
    const identifier = isEmail(address) ? { email: address } : { phoneNumber: address };
    const { users } = await auth.getUsers([identifier, { uid: userId }]);

    const otherHolder = users.find(({ uid }) => uid !== userId);
    if (otherHolder) await releaseAddress(otherHolder.uid, address, context);

    if (users.some(({ uid }) => uid === userId)) await auth.updateUser(userId, identifier);
    else await auth.createUser({ uid: userId, ...identifier });
}
