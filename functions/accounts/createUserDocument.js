/** Creates the private User document of an account whose age was checked. */
import { FORMAT_VERSION } from '../domain/records.js';
import { db } from '../runtime/firebase.js';

export default async function createUserDocument(
    { userId, address, isAddressConfirmed, birthDate },
    { now },
) {
    await db.doc(`users/${userId}`).create({
        v: FORMAT_VERSION,
        address,
        isAddressConfirmed,
        birthDate,
        status: 'onboarding',
        type: 'member',
        discoverable: false,
        createdAt: new Date(now),
    });
}
