/** Codes, phone accounts and sessions, through the server's own actions. */
import { randomInt } from 'node:crypto';
import { signInWithCustomToken, signInWithEmailAndPassword } from 'firebase/auth';
import { doc, updateDoc } from 'firebase/firestore';
import { SECOND_MS } from '../../functions/domain/time.js';
import { adminAuth, adminDb } from './admin.js';
import { createClient } from './clients.js';
import { createUniqueName } from './members.js';
import { readOutbox } from './standIns.js';
import waitUntil from './waitUntil.js';

export const REGISTRATION = { birthDate: '1995-04-12', acceptsRules: true, utcOffsetMin: 0 };
export const FULL_ACCESS = { canCall: true, canWrite: true };
export const NO_ACCESS = { canCall: false, canWrite: false };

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

export async function signInWithEmail(email, password) {
    const client = createClient();
    const { user } = await signInWithEmailAndPassword(client.auth, email, password);
    return { ...client, id: user.uid };
}

export async function resetPassword(address, password) {
    const code = await requestCode(address, 'reset');
    return openSession('resetPassword', { address, code, password });
}

/** Resolves with whether the callables and the rules accept a session. */
export async function checkAccess(session) {
    const [call, write] = await Promise.allSettled([
        session.call('accounts', 'checkHandle', { handle: createUniqueName() }),
        updateDoc(doc(session.db, `users/${session.id}`), { timeZone: 'UTC' }),
    ]);
    return { canCall: call.status === 'fulfilled', canWrite: write.status === 'fulfilled' };
}

/** `identifier` is `{ uid }`, `{ email }` or `{ phoneNumber }`. */
export async function hasAuthUser(identifier) {
    return (await adminAuth.getUsers([identifier])).users.length > 0;
}

export async function listPushTokens(member) {
    const { docs } = await adminDb.collection('pushTokens').where('userId', '==', member.id).get();
    return docs.map((snapshot) => snapshot.get('token'));
}
