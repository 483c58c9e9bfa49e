/**
 * Returns the User document that signed up with an address, or null.
 * Auth's own email field is not used, because a client can change it through the Auth SDK.
 */
import { toRecord } from '../domain/records.js';
import { db } from '../runtime/firebase.js';

export default async function findUserByAddress(address) {
    const { docs } = await db.collection('users').where('address', '==', address).get();
    return docs.map(toRecord).find(({ status }) => status !== 'deleted') ?? null;
}
