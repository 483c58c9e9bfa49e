/** Creates members through the real sign-up path, and relates them as the app does. */
import { randomBytes } from 'node:crypto';
import { createUserWithEmailAndPassword } from 'firebase/auth';
import { doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { FORMAT_VERSION, joinIds } from '../../functions/domain/records.js';
import { adminDb, readDocument, waitForDocument } from './admin.js';
import { createClient } from './clients.js';
import { uploadImage } from './media.js';

const DEFAULT_GYM = { address: '1 Test Street', lat: 51.5, lng: -0.12 };

/** Returns `prefix` with a random suffix. Tests share a database, so their names must differ. */
export function createUniqueName(prefix = 'lifter') {
    return `${prefix}_${randomBytes(4).toString('hex')}`;
}

/** Creates only the Auth account. Resolves with { id, email, password, auth, db, call }. */
export async function createAccount({ email = `${createUniqueName()}@example.com` } = {}) {
    const client = createClient();
    const password = createUniqueName('password');
    const { user } = await createUserWithEmailAndPassword(client.auth, email, password);
    return { ...client, id: user.uid, email, password };
}

/** Creates an account that has passed the age check and has no profile yet. */
export async function registerAccount({ email, birthDate = '1995-04-12' } = {}) {
    const account = await createAccount({ email });
    const registration = { birthDate, acceptsRules: true, utcOffsetMin: 0 };
    await account.call('accounts', 'registerUser', registration);
    return account;
}

/**
 * Creates an active member. Resolves with { id, email, password, handle, name, auth, db, call }.
 * `handle` is used as given, so build it with createUniqueName. `gym` applies to the gym type.
 */
export async function createMember({
    handle = createUniqueName(),
    name = 'Test Lifter',
    type = 'member',
    homeGymId = null,
    gym,
    isPrivate = false,
    hasPhoto = false,
    ...accountOptions
} = {}) {
    const account = await registerAccount(accountOptions);
    await account.call('accounts', 'createProfile', {
        handle,
        name,
        type: type === 'moderator' ? 'member' : type,
        homeGymId,
        photo: hasPhoto ? await uploadImage(account, { height: 320 }) : null,
        gym: type === 'gym' ? { ...DEFAULT_GYM, name, ...gym } : null,
    });
    if (isPrivate) await adminDb.doc(`profiles/${account.id}`).update({ isPrivate });
    if (type === 'moderator') await adminDb.doc(`users/${account.id}`).update({ type });
    return { ...account, handle, name };
}

/** Creates a document as `member`, under the rules, adding `v` and the server's `createdAt`. */
export function createDocument(member, path, fields) {
    return setDoc(doc(member.db, path), {
        v: FORMAT_VERSION,
        createdAt: serverTimestamp(),
        ...fields,
    });
}

export async function requestFollow(follower, target) {
    const path = `follows/${joinIds(follower.id, target.id)}`;
    const follow = { followerId: follower.id, targetId: target.id, status: 'requested' };
    await createDocument(follower, path, follow);
    return path;
}

/** Follows `target` and waits until the follow is active. A private target approves it. */
export async function followMember(follower, target) {
    const path = await requestFollow(follower, target);
    const { isPrivate } = await readDocument(`profiles/${target.id}`);
    if (isPrivate) await adminDb.doc(path).update({ status: 'active' });
    await waitForDocument(path, (follow) => follow.status === 'active');
}

export async function makeFriends(first, second) {
    await Promise.all([followMember(first, second), followMember(second, first)]);
}
