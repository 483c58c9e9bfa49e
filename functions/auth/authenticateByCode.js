/** Consumes a code and returns the address's User document. Only its owner learns if there is none. */
import UserError from '../domain/UserError.js';
import consumeCode from './consumeCode.js';
import findUserByAddress from './findUserByAddress.js';

export default async function authenticateByCode({ address, purpose, code }, context) {
    await consumeCode({ address, purpose, code }, context);
    const user = await findUserByAddress(address);
    if (!user) {
        throw new UserError(`${address} has no account yet. Go back and sign up.`, {
            code: 'not-found',
        });
    }
    return user;
}
