/**
 * Loads the caller and checks them against an action's `access` level:
 * 'public', 'signedIn' (an Auth account), 'registered' (age checked), 'memberOrBanned',
 * 'member' or 'moderator'.
 */
import { loadBlockedIds } from '../blocks/blockedIdShards.js';
import isSessionValid from '../domain/isSessionValid.js';
import { toRecord } from '../domain/records.js';
import UserError from '../domain/UserError.js';
import { db } from './firebase.js';

const ACCESS_CHECKS = {
    signedIn: () => true,
    registered: ({ status }) => status === 'onboarding' || status === 'active',
    memberOrBanned: ({ status }) => status === 'active' || status === 'banned',
    member: ({ status }) => status === 'active',
    moderator: ({ status, type }) => status === 'active' && type === 'moderator',
};

const DENIAL_MESSAGES = {
    active: 'Only moderators can do that.',
    banned: 'Your account has been banned.',
    deleted: 'This account has been deleted.',
};

export async function loadViewer(userId) {
    const snapshots = await db.getAll(db.doc(`users/${userId}`), db.doc(`relations/${userId}`));
    const [user, relations] = snapshots.map(toRecord);
    return {
        ...user,
        id: userId,
        blockedIds: await loadBlockedIds(relations),
        cursorKey: relations?.cursorKey,
        pullAuthorIds: relations?.pullAuthorIds ?? [],
    };
}

/** Returns the caller's User document with their relations, or null for a public action. */
export default async function authorizeViewer(claims, access = 'member') {
    if (access === 'public') return null;
    if (!claims) throw new UserError('Sign in to continue.', { code: 'unauthenticated' });

    const viewer = await loadViewer(claims.sub);
    if (viewer.status && !isSessionValid(viewer, claims)) {
        throw new UserError('Sign in again to continue.', { code: 'unauthenticated' });
    }
    if (!ACCESS_CHECKS[access](viewer)) {
        const message = DENIAL_MESSAGES[viewer.status] ?? 'Finish signing up first.';
        throw new UserError(message, { code: 'permission-denied' });
    }
    return viewer;
}
