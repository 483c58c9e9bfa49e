/** Codes, phone accounts and sessions, through the server's own actions. */
import { randomInt } from 'node:crypto';
import { signInWithCustomToken } from 'firebase/auth';
import { SECOND_MS } from '../../functions/domain/time.js';
import { createClient } from './clients.js';
import { createUniqueName } from './members.js';
import { readOutbox } from './standIns.js';
import waitUntil from './waitUntil.js';

export const REGISTRATION = { birthDate: '1995-04-12', acceptsRules: true, utcOffsetMin: 0 };

export const createEmail = () => `${createUniqueName()}@example.com`;

/** Returns a number in the unassigned 555 area code. */
export const createPhoneNumber = () => `+1555${randomInt(2_000_000, 10_000_000)}`;

/** Resolves with the last code that the outbox holds for `address`. */
export async function readCode(address) {
    const messages = await readOutbox(address);
    return messages.at(-1).text.match(/\d{6}/)[0];
}

export async function requestCode(address, purpose) {
    await createClient().call('auth', 'sendCode', { address, purpose });
    return readCode(address);
}

export const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');

/** Calls an auth action on `client` and signs it in. Resolves with { id, auth, db, call }. */
export async function openSession(action, input, client = createClient()) {
    const { customToken } = await client.call('auth', action, input);
    const { user } = await signInWithCustomToken(client.auth, customToken);
    return { ...client, id: user.uid };
}

/** Creates an active member whose `address` was proved by a code. */
export async function createConfirmedMember(address = createPhoneNumber()) {
    const password = createUniqueName('password');
    const code = await requestCode(address, 'signUp');
    const member = await openSession('signUpWithCode', {
        ...REGISTRATION,
        address,
        password,
        code,
    });
    const profile = { handle: createUniqueName(), name: 'Test Lifter', type: 'member' };
    await member.call('accounts', 'createProfile', profile);
    return { ...member, address, password };
}

/** Auth dates sessions in whole seconds, so revocation spares one that began in the same second. */
export async function waitUntilRevocable(member) {
    const { claims } = await member.auth.currentUser.getIdTokenResult();
    await waitUntil(() => Date.now() >= (claims.auth_time + 1) * SECOND_MS);
}
