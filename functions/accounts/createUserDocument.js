/** Creates the private User document of an account whose age was checked, and its relations. */
import { randomUUID } from 'node:crypto';
import { FORMAT_VERSION } from '../domain/records.js';
import { db } from '../runtime/firebase.js';
import { createTokenKey } from '../runtime/tokens.js';

export default async function createUserDocument(
    { userId, address, isAddressConfirmed, birthDate },
    { now },
) {
    const batch = db.batch();
    batch.create(db.doc(`users/${userId}`), {
        v: FORMAT_VERSION,
        address,
        isAddressConfirmed,
        birthDate,
        status: 'onboarding',
        type: 'member',
        discoverable: false,
        lookupToken: randomUUID(),
        createdAt: new Date(now),
    });
    batch.set(db.doc(`relations/${userId}`), { v: FORMAT_VERSION, cursorKey: createTokenKey() });
    await batch.commit();
}
