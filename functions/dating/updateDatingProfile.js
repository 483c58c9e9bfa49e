/** Changes a dating profile and rebuilds its server-only card in the same transaction. */
import { randomUUID } from 'node:crypto';
import { omit } from 'es-toolkit/object';
import { FORMAT_VERSION } from '../domain/records.js';
import UserError from '../domain/UserError.js';
import syncPosition from '../location/syncPosition.js';
import { db } from '../runtime/firebase.js';
import { createTokenKey } from '../runtime/tokens.js';

const COLLECTION_NAMES = ['datingProfiles', 'datingCards', 'users', 'positions'];
const NEW_PROFILE = { v: FORMAT_VERSION, enabled: false, matchesSeenUntil: 0 };

/** A card without a cell matches no deck query. */
function buildCard({ datingProfile, storedCard, user, position }) {
    const isListed = datingProfile.enabled && user?.status === 'active' && Boolean(position);
    return {
        ...omit(datingProfile, ['matchesSeenUntil']),
        birthDate: user?.birthDate ?? null,
        cell: isListed ? position.cell : null,
        parentCell: isListed ? position.parentCell : null,
        sortKey: storedCard?.sortKey ?? randomUUID(),
        tokenKey: storedCard?.tokenKey ?? createTokenKey(),
        revision: randomUUID(),
        checkpoint: null,
    };
}

/**
 * Returns the card's record with the `previousPhotos`, or null if there is no profile.
 * @param changes Profile fields. With none, the card is rebuilt from the stored documents.
 * @param canCreate Whether `changes` is complete, so that a missing profile is created from it.
 */
export default async function updateDatingProfile(userId, changes = {}, { canCreate } = {}) {
    const refs = COLLECTION_NAMES.map((name) => db.collection(name).doc(userId));
    const [profileRef, cardRef] = refs;

    const savedCard = await db.runTransaction(async (transaction) => {
        const snapshots = await transaction.getAll(...refs);
        const [storedProfile, storedCard, user, position] = snapshots.map((snapshot) =>
            snapshot.data(),
        );
        if (!storedProfile && !canCreate) return null;

        const datingProfile = { ...NEW_PROFILE, ...storedProfile, ...changes };
        if (datingProfile.enabled && datingProfile.photos.length === 0) {
            throw new UserError('Add a photo and save your Dating Profile first.');
        }
        const card = buildCard({ datingProfile, storedCard, user, position });
        transaction.set(profileRef, datingProfile);
        transaction.set(cardRef, card);
        return { ...card, id: userId, previousPhotos: storedProfile?.photos ?? [] };
    });
    if (changes.enabled === false) await syncPosition(userId);
    return savedCard;
}
