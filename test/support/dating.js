/** Creates daters through the real actions, and swipes as the app does. */
import { randomUUID } from 'node:crypto';
import dayjs from 'dayjs';
import createDocuments from '../../dev/seed/createDocuments.js';
import { createTokenKey } from '../../functions/runtime/tokens.js';
import { getPairId } from '../../functions/domain/chat.js';
import { GENDERS } from '../../functions/domain/dating.js';
import { getCell, getParentCell } from '../../functions/domain/grid.js';
import { joinIds } from '../../functions/domain/records.js';
import { readDocument, waitForDocument } from './admin.js';
import { createUniquePosition, getGeolocationOptions } from './gyms.js';
import { uploadImage } from './media.js';
import { createMember } from './members.js';

export const DATING_FIELDS = {
    bio: 'Will spot for coffee.',
    gender: 'woman',
    interestedIn: GENDERS,
    intent: 'both',
    minAge: 18,
    maxAge: 99,
    maxKm: 5,
    isHiddenFromGym: false,
};

export function getBirthDate(age) {
    return dayjs().subtract(age, 'year').subtract(3, 'month').format('YYYY-MM-DD');
}

export const getLocationOptions = (dater) => getGeolocationOptions(dater.position);

export const getMatchPath = (first, second) => `matches/${getPairId(first.id, second.id)}`;

export const waitForSwipe = (from, to) => waitForDocument(`swipes/${joinIds(from.id, to.id)}`);

export function fetchBatch(dater, cursor = null) {
    return dater.call('dating', 'listCards', { position: dater.position, cursor });
}

/** Resolves with the cards of every batch. */
export async function listCards(dater, cursor = null) {
    const { items, nextCursor } = await fetchBatch(dater, cursor);
    return nextCursor ? [...items, ...(await listCards(dater, nextCursor))] : items;
}

export function swipeCard(dater, card, action = 'like') {
    return dater.call('dating', 'swipeCard', { token: card.id, action });
}

export function saveDatingProfile(dater, fields) {
    const input = { ...DATING_FIELDS, photos: dater.photos, ...fields };
    return dater.call('dating', 'saveDatingProfile', input);
}

/** Resolves with `member` plus `{ position, photos }`, once their card can be dealt. */
export async function enableDating(member, { position = createUniquePosition(), ...fields } = {}) {
    const dater = { ...member, position, photos: [await uploadImage(member)] };
    await saveDatingProfile(dater, { enabled: true, ...fields });
    await fetchBatch(dater);
    return dater;
}

export async function createDater({ name, age = 30, homeGymId, ...fields } = {}) {
    const member = await createMember({ name, homeGymId, birthDate: getBirthDate(age) });
    return enableDating(member, fields);
}

/** Resolves with `{ ana, ben }`, who are alone at one position. */
export async function createDaterPair(anaFields, benFields) {
    const position = createUniquePosition();
    const [ana, ben] = await Promise.all([
        createDater({ name: 'Ana Ribeiro', position, ...anaFields }),
        createDater({ name: 'Ben Okafor', gender: 'man', position, ...benFields }),
    ]);
    return { ana, ben };
}

/** Adds `anaCard` as dealt to Ben, and `benCard` as dealt to Ana. */
export async function createDealtPair() {
    const { ana, ben } = await createDaterPair();
    const [[benCard], [anaCard]] = await Promise.all([listCards(ana), listCards(ben)]);
    return { ana, ben, anaCard, benCard };
}

/** Ana likes first. Adds `conversationId`. */
export async function createMatchedPair() {
    const pair = await createDealtPair();
    await swipeCard(pair.ana, pair.benCard);
    await swipeCard(pair.ben, pair.anaCard);
    const { conversationId } = await readDocument(getMatchPath(pair.ana, pair.ben));
    return { ...pair, conversationId };
}

/**
 * Writes a copy of `template`'s card and profile for each of `overridesList`, with no Auth
 * account. Resolves with the cards. An override is card fields and, optionally, a `position`.
 * @param hasProfile Selects the cards that get a profile, each of which fires a trigger.
 */
export async function copyDater(template, overridesList, { hasProfile = () => true } = {}) {
    const templateCard = await readDocument(`datingCards/${template.id}`);
    const { createdAt, searchPrefixes, ...profile } = await readDocument(`profiles/${template.id}`);
    const cards = overridesList.map(({ position = template.position, ...overrides }) => {
        const card = { ...templateCard, ...overrides, cell: getCell(position) };
        return {
            ...card,
            id: randomUUID(),
            parentCell: getParentCell(card.cell),
            sortKey: randomUUID(),
            tokenKey: createTokenKey(),
        };
    });
    await createDocuments([
        ...cards.map(({ id, ...card }) => ({ ...card, path: `datingCards/${id}` })),
        ...cards.filter(hasProfile).map(({ id }, index) => ({
            ...profile,
            path: `profiles/${id}`,
            name: `Dater${index}`,
            handle: `dater_${index}`,
        })),
    ]);
    return cards;
}

/** Stores a like by `dater` of each card from copyDater. */
export function storeLikes(dater, cards) {
    return createDocuments(
        cards.map(({ id }) => ({
            path: `swipes/${joinIds(dater.id, id)}`,
            fromId: dater.id,
            toId: id,
            action: 'like',
        })),
    );
}
