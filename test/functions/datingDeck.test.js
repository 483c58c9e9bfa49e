import { range, uniq } from 'es-toolkit';
import movePosition from '../../dev/seed/movePosition.js';
import runAction from '../../dev/seed/runAction.js';
import { DAY_MS } from '../../functions/domain/time.js';
import countDocumentReads from '../bench/harness/countDocumentReads.js';
import recordFirestoreRequests from '../bench/harness/recordFirestoreRequests.js';
import { adminDb, readDocument, waitForDocument } from '../support/admin.js';
import { advanceClock } from '../support/clock.js';
import {
    copyDater,
    createDater,
    createDaterPair,
    createDealtPair,
    fetchBatch,
    getBirthDate,
    getMatchPath,
    listCards,
    saveDatingProfile,
    storeLikes,
    swipeCard,
} from '../support/dating.js';
import { createGym, createUniquePosition } from '../support/gyms.js';
import { hasMedia, uploadImage } from '../support/media.js';
import { createMember } from '../support/members.js';
import { blockMember } from '../support/social.js';

const UNAVAILABLE_MESSAGE = 'This card is no longer available.';

const moveNorth = (position, km) => movePosition(position, km * 1000);
const setEnabled = (dater, enabled) => dater.call('dating', 'setDatingEnabled', { enabled });

async function countCards({ ana, ben }) {
    return (await Promise.all([listCards(ana), listCards(ben)])).map((cards) => cards.length);
}

describe('the Dating Profile', () => {
    test('is off unless its member turns it on', async () => {
        const member = await createMember();
        await saveDatingProfile(member, { photos: [await uploadImage(member)] });

        expect(await readDocument(`datingProfiles/${member.id}`)).toMatchObject({ enabled: false });
        await expect(fetchBatch({ ...member, position: createUniquePosition() })).rejects.toThrow(
            'Turn on dating',
        );
    });

    test('is refused for a gym account', async () => {
        const gym = await createMember({ type: 'gym' });
        const fields = { enabled: true, photos: [await uploadImage(gym)] };

        await expect(saveDatingProfile(gym, fields)).rejects.toThrow('Gym accounts');
        await expect(setEnabled(gym, true)).rejects.toThrow('Fill in your Dating Profile');
    });

    test("cannot use another member's upload", async () => {
        const [member, other] = await Promise.all([createMember(), createMember()]);
        const photos = [await uploadImage(other)];

        await expect(saveDatingProfile(member, { photos })).rejects.toThrow('find that upload');
    });

    test('deletes the files of a removed photo', async () => {
        const dater = await createDater();
        const photo = await uploadImage(dater);
        await saveDatingProfile(dater, { photos: [photo] });

        const [{ id, thumbnailId }] = dater.photos;
        expect(await Promise.all([id, thumbnailId, photo.id].map(hasMedia))).toEqual([
            false,
            false,
            true,
        ]);
    });

    test('cannot change the age on the card', async () => {
        const { ana, ben } = await createDaterPair();
        await saveDatingProfile(ben, { age: 22, birthDate: getBirthDate(22) });

        expect(await listCards(ana)).toMatchObject([{ age: 30 }]);
    });

    test('turned off, removes the card at once', async () => {
        const { ana, ben, benCard } = await createDealtPair();
        await setEnabled(ben, false);

        expect(await listCards(ana)).toEqual([]);
        await expect(swipeCard(ana, benCard)).rejects.toThrow(UNAVAILABLE_MESSAGE);
    });

    test('turned off with discovery off, deletes the position', async () => {
        const dater = await createDater();
        expect(await readDocument(`positions/${dater.id}`)).toBeDefined();
        await setEnabled(dater, false);

        expect(await readDocument(`positions/${dater.id}`)).toBeUndefined();
        expect(await readDocument(`datingCards/${dater.id}`)).toMatchObject({
            cell: null,
            parentCell: null,
        });
    });

    test('loses its position when the member is banned', async () => {
        const dater = await createDater();
        await adminDb.doc(`users/${dater.id}`).update({ status: 'banned' });

        const card = await waitForDocument(`datingCards/${dater.id}`, ({ cell }) => !cell);
        expect(card.parentCell).toBeNull();
    });
});

describe('a card', () => {
    test('holds only a token, first name, age, band, intent, bio and photos', async () => {
        const { ben, benCard } = await createDealtPair();

        expect(benCard).toEqual({
            id: expect.stringMatching(/^[0-9a-f]+$/),
            name: 'Ben',
            age: 30,
            band: 'under1',
            intent: 'both',
            bio: 'Will spot for coffee.',
            photos: ben.photos,
        });
        expect(JSON.stringify(benCard)).not.toContain(ben.id);
    });

    test('that is blocked is listed by first name only', async () => {
        const { ana, ben, benCard } = await createDealtPair();
        await ana.call('dating', 'blockCard', { token: benCard.id });

        const { items } = await ana.call('blocks', 'listBlockedMembers');
        expect(items).toEqual([
            { id: expect.not.stringContaining(ben.id), name: 'Ben', handle: null, photo: null },
        ]);
        expect(await countCards({ ana, ben })).toEqual([0, 0]);
    });

    test('that is reported is copied, so that editing it destroys nothing', async () => {
        const { ana, ben, benCard } = await createDealtPair();
        const input = { targetType: 'datingCard', targetId: benCard.id, reason: 'spam' };
        await ana.call('moderation', 'submitReport', input);
        await saveDatingProfile(ben, { bio: '', photos: [await uploadImage(ben)] });

        const { docs } = await adminDb
            .collection('reports')
            .where('reporterId', '==', ana.id)
            .get();
        const report = docs[0].data();
        expect(report).toMatchObject({
            targetUserId: ben.id,
            content: { text: 'Ben\nWill spot for coffee.' },
        });
        expect(await hasMedia(report.content.media[0].id)).toBe(true);
    });

    test('that was liked never returns, even after a later pass', async () => {
        const { ana, benCard } = await createDealtPair();
        await swipeCard(ana, benCard, 'like');
        await swipeCard(ana, benCard, 'pass');
        await advanceClock(400 * DAY_MS);

        expect(await listCards(ana)).toEqual([]);
    });

    test('that was passed is absent on day 29 and back after day 30', async () => {
        const { ana, benCard } = await createDealtPair();
        await swipeCard(ana, benCard, 'pass');

        await advanceClock(29 * DAY_MS);
        expect(await listCards(ana)).toEqual([]);
        await advanceClock(DAY_MS);
        expect(await listCards(ana)).toEqual([benCard]);
    });
});

describe('filters apply both ways', () => {
    const position = { lat: 48, lng: 0 };

    test.each([
        [
            'A is 30 and wants 25–45, B is 40 and wants 38–50',
            { age: 30, minAge: 25, maxAge: 45 },
            { age: 40, minAge: 38, maxAge: 50 },
        ],
        ['partner-only and romance-only', { intent: 'partner' }, { intent: 'romance' }],
        ["B is not interested in A's gender", {}, { interestedIn: ['man', 'nonBinary'] }],
        [
            'they are 20 km apart and B wants 10',
            { position, maxKm: 50 },
            { position: moveNorth(position, 20), maxKm: 10 },
        ],
    ])('neither is dealt the other: %s', async (title, anaFields, benFields) => {
        expect(await countCards(await createDaterPair(anaFields, benFields))).toEqual([0, 0]);
    });

    test('daters 40 km apart who both want 50 see the band 10+', async () => {
        const anaPosition = { lat: 48, lng: 10 };
        const { ana, ben } = await createDaterPair(
            { position: anaPosition, maxKm: 50 },
            { position: moveNorth(anaPosition, 40), maxKm: 50 },
        );

        expect(await listCards(ana)).toMatchObject([{ name: 'Ben', band: 'over10' }]);
        expect(await listCards(ben)).toMatchObject([{ name: 'Ana', band: 'over10' }]);
    });
});

describe('"Hide me from my gym"', () => {
    let homeGymId;
    let otherGymId;

    const setHomeGym = ({ call, handle, name }, gymId) =>
        call('accounts', 'updateProfile', { handle, name, bio: '', homeGymId: gymId });

    beforeAll(async () => {
        const gyms = await Promise.all([createGym(), createGym()]);
        [homeGymId, otherGymId] = gyms.map((gym) => gym.id);
    });

    test('hides the card from members who share the home gym', async () => {
        const { ben } = await createDaterPair({ homeGymId, isHiddenFromGym: true }, { homeGymId });

        expect(await listCards(ben)).toEqual([]);
    });

    test("does not change its member's own deck, which would reveal who shares the gym", async () => {
        const { ana } = await createDaterPair({ homeGymId, isHiddenFromGym: true }, { homeGymId });

        expect(await listCards(ana)).toMatchObject([{ name: 'Ben' }]);
    });

    test('prevents a match with a member of the gym who liked the card earlier', async () => {
        const { ana, ben } = await createDaterPair({ homeGymId }, { homeGymId });
        const [[benCard], [anaCard]] = await Promise.all([listCards(ana), listCards(ben)]);
        await swipeCard(ben, anaCard);
        await saveDatingProfile(ana, { isHiddenFromGym: true });

        await swipeCard(ana, benCard);

        expect(await readDocument(getMatchPath(ana, ben))).toBeUndefined();
    });

    test.each([
        ['joins the gym', () => [otherGymId, homeGymId], 0],
        ['leaves the gym', () => [homeGymId, null], 1],
        ['joins another gym', () => [null, otherGymId], 1],
    ])('withholds the card for 30 days from a member who %s', async (_, getGymIds, finalCount) => {
        const [previousGymId, nextGymId] = getGymIds();
        const { ben } = await createDaterPair(
            { homeGymId, isHiddenFromGym: true },
            { homeGymId: previousGymId },
        );

        await setHomeGym(ben, nextGymId);

        expect(await listCards(ben)).toEqual([]);
        await advanceClock(29 * DAY_MS);
        expect(await listCards(ben)).toEqual([]);
        await advanceClock(DAY_MS);
        expect(await listCards(ben)).toHaveLength(finalCount);
    });

    test('still deals the card to a member of another gym who saves their profile', async () => {
        const { ben } = await createDaterPair(
            { homeGymId, isHiddenFromGym: true },
            { homeGymId: otherGymId },
        );

        await setHomeGym(ben, otherGymId);

        expect(await listCards(ben)).toHaveLength(1);
    });
});

describe('a swipe is refused', () => {
    test('on a card that is now outside the filters', async () => {
        const { ana, ben, benCard } = await createDealtPair();
        await saveDatingProfile(ben, { minAge: 40 });

        await expect(swipeCard(ana, benCard)).rejects.toThrow(UNAVAILABLE_MESSAGE);
    });

    test('after a block, with the same message', async () => {
        const { ana, ben, benCard } = await createDealtPair();
        await blockMember(ben, ana);

        await expect(swipeCard(ana, benCard)).rejects.toThrow(UNAVAILABLE_MESSAGE);
    });

    test("with a member's id or another dater's token", async () => {
        const { ben, benCard } = await createDealtPair();
        const cho = await createDater({ position: ben.position });

        await expect(swipeCard(cho, { id: ben.id })).rejects.toThrow(UNAVAILABLE_MESSAGE);
        await expect(swipeCard(cho, benCard)).rejects.toThrow(UNAVAILABLE_MESSAGE);
    });
});

test('a batch in a dense area takes one query', async () => {
    const dater = await createDater({ position: { lat: 48, lng: 20 }, maxKm: 50 });
    await copyDater(dater, Array(12).fill({}));

    const requests = await recordFirestoreRequests(() =>
        runAction(dater, 'dating', 'listCards', { position: dater.position }),
    );

    expect(requests.filter(({ body }) => body.structuredQuery)).toMatchObject([{ readCount: 13 }]);
});

describe('among 130 cards of which 120 are swiped', () => {
    const expectedNames = range(120, 130).map((index) => `Dater${index}`);
    let dater;

    const runListCards = (cursor) =>
        runAction(dater, 'dating', 'listCards', { position: dater.position, cursor });

    async function listNames(cursor) {
        const { items, nextCursor } = await runListCards(cursor);
        const laterNames = nextCursor ? await listNames(nextCursor) : [];
        return [...items.map((card) => card.name), ...laterNames].sort();
    }

    beforeAll(async () => {
        dater = await createDater({ position: { lat: 48, lng: 30 }, maxKm: 50 });
        // The unswiped cards are in the outer band, which is read last.
        const overridesList = range(130).map((index) => ({
            position: moveNorth(dater.position, index < 120 ? index % 10 : 45),
        }));
        await storeLikes(dater, (await copyDater(dater, overridesList)).slice(0, 120));
    });

    beforeEach(() => adminDb.doc(`datingCards/${dater.id}`).update({ checkpoint: null }));

    test('a call makes at most 200 reads', async () => {
        expect(await countDocumentReads(runListCards)).toBeLessThanOrEqual(200);
    });

    test('the cursor reaches every other card exactly once', async () => {
        expect(await listNames()).toEqual(expectedNames);
    });

    test('a later visit resumes after an empty batch', async () => {
        expect((await runListCards()).items).toEqual([]);

        expect((await runListCards()).items).not.toEqual([]);
    });

    test('a resumed visit also reaches a card that appeared behind it', async () => {
        await runListCards();
        const [card] = await copyDater(dater, [{}]);
        const cardRef = adminDb.doc(`datingCards/${card.id}`);
        await cardRef.update({ sortKey: '0' });

        const names = uniq(await listNames());
        await cardRef.delete();

        expect(names).toEqual(['Dater0', ...expectedNames]);
    });
});
