/** The operator's script that grants or revokes the moderator role. No deployed function can. */
import getHandleRef from '../accounts/getHandleRef.js';
import { handleSchema } from '../domain/accountSchemas.js';
import parseInput from '../domain/parseInput.js';
import { db } from '../runtime/firebase.js';
import loadRecord from '../runtime/loadRecord.js';

const USAGE = 'Usage: npm run moderator -- <grant|revoke> <handle>';
const COMMANDS = ['grant', 'revoke'];

/** The public profile keeps its type, so other members cannot tell who moderates. */
async function setModerator(handle, isModerator) {
    const claim = await getHandleRef(handle).get();
    if (!claim.exists) throw new Error(`No account has the handle "${handle}".`);

    const profile = await loadRecord('profiles', claim.get('userId'));
    if (profile.type === 'gym')
        throw new Error(`@${handle} is a gym account, which cannot moderate.`);
    const type = isModerator ? 'moderator' : profile.type;
    await db.doc(`users/${profile.id}`).update({ type });
    console.log(`@${handle} is now a ${type}.`);
}

try {
    const [command, handle] = process.argv.slice(2);
    if (!COMMANDS.includes(command) || !handle) throw new Error(USAGE);
    await setModerator(parseInput(handleSchema, handle), command === 'grant');
} catch (error) {
    console.error(error.message);
    process.exitCode = 1;
}
