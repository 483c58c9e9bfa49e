/** The rules tests' environment. It has its own project id, so its writes fire no triggers. */
import { readFile } from 'node:fs/promises';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { memoize } from 'es-toolkit';
import { doc, serverTimestamp, writeBatch } from 'firebase/firestore';
import { PROJECT_ID } from '../../dev/project.js';
import { getStackPorts, LOOPBACK_HOST } from '../../dev/stack/environment.js';
import { FORMAT_VERSION } from '../../functions/domain/records.js';

export { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

export const rulesEnvironment = await initializeTestEnvironment({
    // Each worker has its own project, because every test starts by clearing it.
    projectId: `${PROJECT_ID}-rules-${process.env.JEST_WORKER_ID}`,
    firestore: {
        host: LOOPBACK_HOST,
        port: getStackPorts().firestore,
        rules: await readFile('firestore.rules', 'utf8'),
    },
});

/** Returns a Firestore client signed in as `userId`, or signed out when it is null. */
export const getDb = memoize((userId) => {
    const context = userId
        ? rulesEnvironment.authenticatedContext(userId)
        : rulesEnvironment.unauthenticatedContext();
    return context.firestore();
});

/** Writes `{ path: data }` as the server would, bypassing the rules. */
export function seedDocuments(dataByPath) {
    return rulesEnvironment.withSecurityRulesDisabled((context) => {
        const db = context.firestore();
        const batch = writeBatch(db);
        Object.entries(dataByPath).forEach(([path, data]) => batch.set(doc(db, path), data));
        return batch.commit();
    });
}

/** Writes a member's User document and profile. Resolves with their Firestore client. */
export async function seedMember(
    userId,
    { status = 'active', type = 'member', isPrivate = false, user, profile } = {},
) {
    const shared = { v: FORMAT_VERSION, status, type };
    await seedDocuments({
        [`users/${userId}`]: { ...shared, birthDate: '1995-04-12', discoverable: false, ...user },
        [`profiles/${userId}`]: { ...shared, handle: userId, name: userId, isPrivate, ...profile },
    });
    return getDb(userId);
}

/** Adds the format version and the server time that the rules require of a new document. */
export function buildNewDocument(fields) {
    return { v: FORMAT_VERSION, createdAt: serverTimestamp(), ...fields };
}
