/**
 * Loads the caller and checks them against an action's `access` level:
 * 'public', 'signedIn' (an Auth account), 'registered' (age checked), 'member' or 'moderator'.
 */
import { toRecord } from '../domain/records.js';
import UserError from '../domain/UserError.js';
import { db } from './firebase.js';

const ACCESS_CHECKS = {
    signedIn: () => true,
    registered: ({ status }) => status === 'onboarding' || status === 'active',
    member: ({ status }) => status === 'active',
    moderator: ({ status, type }) => status === 'active' && type === 'moderator',
};

const DENIAL_MESSAGES = {
    active: 'Only moderators can do that.',
    banned: 'Your account has been banned.',
    deleted: 'This account has been deleted.',
};

async function loadViewer(userId) {
    const snapshots = await db.getAll(db.doc(`users/${userId}`), db.doc(`relations/${userId}`));
    const [user, relations] = snapshots.map(toRecord);
    return {
        ...user,
        id: userId,
        blockedIds: new Set(relations?.blockedIds),
        pullAuthorIds: relations?.pullAuthorIds ?? [],
    };
}

/** Returns the caller's User document with their relations, or null for a public action. */
export default async function authorizeViewer(userId, access = 'member') {
    if (access === 'public') return null;
    if (!userId) throw new UserError('Sign in to continue.', { code: 'unauthenticated' });

    const viewer = await loadViewer(userId);
    if (!ACCESS_CHECKS[access](viewer)) {
        const message = DENIAL_MESSAGES[viewer.status] ?? 'Finish signing up first.';
        throw new UserError(message, { code: 'permission-denied' });
    }
    return viewer;
}
