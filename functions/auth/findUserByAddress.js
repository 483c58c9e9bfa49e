/**
 * Returns the User document that signed up with an address, or null.
 * Auth's own email field is not used, because a client can change it through the Auth SDK.
 */
import { maxBy } from 'es-toolkit/array';
import { toRecord } from '../domain/records.js';
import { db } from '../runtime/firebase.js';

export default async function findUserByAddress(address) {
    const { docs } = await db.collection('users').where('address', '==', address).get();
    const users = docs.map(toRecord).filter(({ status }) => status !== 'deleted');
    // An address can be registered again once its Auth record has released it.
    return maxBy(users, ({ createdAt }) => createdAt) ?? null;
}
