/** A dater is a card joined with the current name, home gym and status from the public profile. */
import {
    areDatersCompatible,
    isHiddenByGym,
    isWithheldAfterGymChange,
    toCardContent,
} from '../../domain/dating.js';
import { toRecord } from '../../domain/records.js';
import UserError from '../../domain/UserError.js';
import { isProfileVisible } from '../../domain/visibility.js';
import { db } from '../../runtime/firebase.js';
import { decryptToken, encryptToken } from '../../runtime/tokens.js';

export function toDater(card, profile) {
    if (!card || !profile) return null;
    return { ...card, name: profile.name, homeGymId: profile.homeGymId, status: profile.status };
}

export async function loadDater(userId) {
    const refs = [db.doc(`datingCards/${userId}`), db.doc(`profiles/${userId}`)];
    const [card, profile] = (await db.getAll(...refs)).map(toRecord);
    return toDater(card, profile);
}

/** Returns the dater behind a token that was issued to `viewerDater`, or null. */
export async function loadDaterByToken(token, viewerDater) {
    const userId = viewerDater && decryptToken(token, viewerDater.tokenKey);
    return typeof userId === 'string' ? loadDater(userId) : null;
}

export async function requireEnabledDater(userId) {
    const dater = await loadDater(userId);
    if (!dater?.enabled) throw new UserError('Turn on dating to swipe.');
    return dater;
}

/** The part of `isDealable` that needs no profile read. */
export function isCandidate(card, viewerDater, now) {
    const areBothListed = Boolean(card.cell && viewerDater.cell);
    return (
        areBothListed && card.id !== viewerDater.id && areDatersCompatible(viewerDater, card, now)
    );
}

export function isDealable(dater, viewerDater, { viewer, now }) {
    return (
        isProfileVisible(dater, viewer) &&
        isCandidate(dater, viewerDater, now) &&
        !isHiddenByGym(dater, viewerDater) &&
        !isWithheldAfterGymChange(dater, viewer, now)
    );
}

/** Returns the card as the app receives it. Its `id` is the viewer's token for it. */
export function toCardView(dater, viewerDater, now) {
    return { id: encryptToken(dater.id, viewerDater.tokenKey), ...toCardContent(dater, now) };
}
