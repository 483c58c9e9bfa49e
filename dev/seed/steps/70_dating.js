/** Daters with drawn photos. The dater login has cards, two incoming likes and a match. */
import { DAY_MS, HOUR_MS } from '../../../functions/domain/time.js';
import { adminDb } from '../../stack/admin.js';
import readJson from '../readJson.js';
import runAction from '../runAction.js';
import uploadPicture from '../uploadPicture.js';

const DEFAULT_FIELDS = { enabled: true, minAge: 21, maxAge: 45, maxKm: 25, isHiddenFromGym: false };
const MATCH_HANDLE = 'kofi.strong';
const INCOMING_LIKE_HANDLES = ['jules.am', 'mo_rows'];

async function listCards(dater, cursor = null) {
    const input = { position: dater.position, cursor };
    const { items, nextCursor } = await runAction(dater, 'dating', 'listCards', input);
    return nextCursor ? [...items, ...(await listCards(dater, nextCursor))] : items;
}

async function createDater({ handle, pictures, ...fields }, town) {
    const member = town.getMember(handle);
    const photos = await Promise.all(
        pictures.map((picture) => uploadPicture(member, { ...picture, height: 1296 })),
    );
    await runAction(member, 'dating', 'saveDatingProfile', {
        ...DEFAULT_FIELDS,
        ...fields,
        photos,
    });
    const dater = { ...member, photos };
    // Listing cards stores the position of the member's own card.
    await listCards(dater);
    return dater;
}

async function likeDater(dater, other, now) {
    const card = (await listCards(dater)).find(({ photos }) => photos[0].id === other.photos[0].id);
    await runAction(dater, 'dating', 'swipeCard', { token: card.id, action: 'like' }, { now });
}

export default async function seedDating(town) {
    const daters = await Promise.all(
        readJson('content/daters.json').map((details) => createDater(details, town)),
    );
    const getDater = (handle) => daters.find((dater) => dater.handle === handle);
    const loginDater = getDater(town.accounts.dater.handle);

    for (const handle of [MATCH_HANDLE, ...INCOMING_LIKE_HANDLES]) {
        await likeDater(getDater(handle), loginDater, town.now - DAY_MS);
    }
    const matchedAt = town.now - 3 * HOUR_MS;
    await likeDater(loginDater, getDater(MATCH_HANDLE), matchedAt);
    await adminDb.doc(`datingProfiles/${loginDater.id}`).update({ matchesSeenUntil: matchedAt });
}
