/** Push token documents. The id is the token's hash, so a device belongs to one account at a time. */
import { hash } from 'node:crypto';
import * as z from 'zod';
import { db } from '../runtime/firebase.js';

export const pushTokenSchema = z.object({ token: z.string().min(16).max(1024) });

export function getPushTokenRef(token) {
    return db.collection('pushTokens').doc(hash('sha256', token));
}

export function queryPushTokens(userId) {
    return db.collection('pushTokens').where('userId', '==', userId);
}
