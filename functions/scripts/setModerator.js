/** The operator's script that grants or revokes the moderator role. No deployed function can. */
import getHandleRef from '../accounts/getHandleRef.js';
import { handleSchema } from '../domain/accountSchemas.js';
import parseInput from '../domain/parseInput.js';
import { db } from '../runtime/firebase.js';

const USAGE = 'Usage: npm run moderator -- <grant|revoke> <handle>';
const TYPES_BY_COMMAND = new Map([
    ['grant', 'moderator'],
    ['revoke', 'member'],
]);

/** The public profile keeps the type "member", so other members cannot tell who moderates. */
async function setAccountType(handle, type) {
    const claim = await getHandleRef(handle).get();
    if (!claim.exists) throw new Error(`No account has the handle "${handle}".`);

    const user = await db.doc(`users/${claim.get('userId')}`).get();
    if (![...TYPES_BY_COMMAND.values()].includes(user.get('type'))) {
        throw new Error(`@${handle} is a ${user.get('type')} account. Use a member account.`);
    }
    await user.ref.update({ type });
}

async function runCommand([command, handleArgument]) {
    const type = TYPES_BY_COMMAND.get(command);
    if (!type || !handleArgument) throw new Error(USAGE);
    const handle = parseInput(handleSchema, handleArgument);
    await setAccountType(handle, type);
    console.log(`@${handle} is now a ${type}.`);
}

try {
    await runCommand(process.argv.slice(2));
} catch (error) {
    console.error(error.message);
    process.exitCode = 1;
}
