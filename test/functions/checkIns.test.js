import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import movePosition from '../../dev/seed/movePosition.js';
import runAction from '../../dev/seed/runAction.js';
import { DAY_MS, HOUR_MS, MINUTE_MS, toLocalDate } from '../../functions/domain/time.js';
import countDocumentReads from '../bench/harness/countDocumentReads.js';
import { adminDb, readDocument, waitForDocument } from '../support/admin.js';
import { advanceClock } from '../support/clock.js';
import {
    addToRoster,
    checkIn,
    createDiscoverableMember,
    createGym,
    generateTrainingMembers,
    setDiscoverable,
} from '../support/gyms.js';
import { createMember, followMember, makeFriends } from '../support/members.js';
import runSweeps from '../support/runSweeps.js';
import { blockMember, listIds } from '../support/social.js';
import { readNotifications } from '../support/standIns.js';

let gym;
let lifter;
let viewer;

beforeEach(async () => {
    [gym, lifter, viewer] = await Promise.all([
        createGym(),
        createDiscoverableMember(),
        createMember(),
    ]);
});

const listTrainingIds = () => listIds(viewer, 'gyms', 'listTrainingNow', { gymId: gym.id });

async function getLifterRow() {
    const { items } = await viewer.call('gyms', 'listTrainingNow', { gymId: gym.id });
    return items.find(({ id }) => id === lifter.id);
}

function waitForListing({ id }, isListed) {
    return waitForDocument(
        `gymRosters/${gym.id}`,
        ({ entries }) => entries[id].isListed === isListed,
    );
}

async function readHistory() {
    const { docs } = await adminDb.collection('checkIns').where('userId', '==', lifter.id).get();
    return docs.map((snapshot) => snapshot.data());
}

async function readSpotPushes(member) {
    return (await readNotifications(member)).filter(({ kind }) => kind === 'spotRequest');
}

describe('checking in', () => {
    test('299 m from the gym is accepted', async () => {
        await checkIn(lifter, gym, { position: movePosition(gym.position, 299), category: 'legs' });

        expect(await getLifterRow()).toMatchObject({ category: 'legs', spotExpiresAt: null });
    });

    test('301 m from the gym is refused, with the distance', async () => {
        const position = movePosition(gym.position, 301);

        await expect(checkIn(lifter, gym, { position })).rejects.toThrow(
            "You're 301 m from Ironworks.",
        );
    });

    test('a gym account is refused', () =>
        expect(checkIn(gym, gym)).rejects.toThrow("A gym account can't check in."));

    test('a member whom the gym blocked is refused', async () => {
        await blockMember(gym, lifter);

        await expect(checkIn(lifter, gym)).rejects.toThrow('This gym is unavailable.');
    });

    test('simultaneous check-ins at two gyms leave one open', async () => {
        const otherGym = await createGym();

        await Promise.all([checkIn(lifter, gym), checkIn(lifter, otherGym)]);

        const openFlags = (await readHistory()).map(({ endedAt }) => endedAt === null);
        expect(openFlags.sort()).toEqual([false, true]);
    });
});

describe('training now', () => {
    beforeEach(() => checkIn(lifter, gym));

    test('omits a member who checked out', async () => {
        await lifter.call('gyms', 'checkOut');

        expect(await listTrainingIds()).toEqual([]);
    });

    test('omits a member who checked in at another gym', async () => {
        await checkIn(lifter, await createGym());

        expect(await listTrainingIds()).toEqual([]);
    });

    test('lists a new check-in that replaces an expired one at the same gym', async () => {
        await advanceClock(3 * HOUR_MS);
        await checkIn(lifter, gym);

        expect(await listTrainingIds()).toEqual([lifter.id]);
    });

    test('lists a check-in at 1 h 59 min and not at 2 h, without the sweeper', async () => {
        await advanceClock(2 * HOUR_MS - MINUTE_MS);
        expect(await listTrainingIds()).toEqual([lifter.id]);

        await advanceClock(MINUTE_MS);
        expect(await listTrainingIds()).toEqual([]);
    });

    test('the sweeper ends an expired check-in at exactly 2 h', async () => {
        await advanceClock(3 * HOUR_MS);
        await runSweeps();

        const [{ at, endedAt }] = await readHistory();
        expect(endedAt.toMillis() - at.toMillis()).toBe(2 * HOUR_MS);
        expect(await readDocument(`activeCheckIns/${lifter.id}`)).toBeUndefined();
    });

    test('omits a member as soon as they turn discovery off', async () => {
        await setDiscoverable(lifter, false);

        expect(await listTrainingIds()).toEqual([]);
    });

    test('shows a friends-only check-in only once both follow each other', async () => {
        await lifter.call('gyms', 'editCheckIn', { isFriendsOnly: true });
        await followMember(viewer, lifter);
        expect(await listTrainingIds()).toEqual([]);

        await followMember(lifter, viewer);
        expect(await listTrainingIds()).toEqual([lifter.id]);
    });
});

test('training now lists a member who turns discovery on after checking in', async () => {
    await checkIn(viewer, gym);
    await setDiscoverable(viewer, true);
    await waitForListing(viewer, true);

    expect(await listTrainingIds()).toEqual([viewer.id]);
});

describe('training now, with ten newer check-ins', () => {
    let otherIds;

    const fetchPage = (cursor) =>
        runAction(viewer, 'gyms', 'listTrainingNow', { gymId: gym.id, cursor });

    beforeEach(async () => {
        await checkIn(lifter, gym);
        otherIds = await generateTrainingMembers(gym, 10);
    });

    test('lists each member once over two pages', async () => {
        const firstPage = await fetchPage();
        const secondPage = await fetchPage(firstPage.nextCursor);

        expect(firstPage.items.map(({ id }) => id).sort()).toEqual(otherIds.sort());
        expect(firstPage.totalCount).toBe(11);
        expect(secondPage).toMatchObject({ items: [{ id: lifter.id }], nextCursor: null });
    });

    test('skips no member when one on the first page checks out', async () => {
        await lifter.call('gyms', 'requestSpot');
        const firstPage = await fetchPage();
        await lifter.call('gyms', 'checkOut');
        const secondPage = await fetchPage(firstPage.nextCursor);

        const listedIds = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
        expect(listedIds.sort()).toEqual([lifter.id, ...otherIds].sort());
    });

    test('lists a spot request first', async () => {
        await lifter.call('gyms', 'requestSpot');

        expect((await fetchPage()).items[0].id).toBe(lifter.id);
    });

    test.each([
        ['blocked the viewer', () => blockMember(lifter, viewer)],
        [
            'shows only to friends',
            () => lifter.call('gyms', 'editCheckIn', { isFriendsOnly: true }),
        ],
        [
            'turned discovery off',
            () => setDiscoverable(lifter, false).then(() => waitForListing(lifter, false)),
        ],
    ])('neither the total nor the cursor reveals a member who %s', async (_, hideLifter) => {
        await hideLifter();

        expect(await fetchPage()).toMatchObject({ totalCount: 10, nextCursor: null });
    });

    test('costs at most 1.2 times the reads with ten times the check-ins', async () => {
        const createIds = () => range(50).map(() => ({ id: randomUUID() }));
        const at = new Date(Date.now() - HOUR_MS);
        const usualReadCount = await countDocumentReads(fetchPage);
        await addToRoster(gym, createIds(), { at });
        await addToRoster(gym, createIds(), { at, isFriendsOnly: true });

        expect(await countDocumentReads(fetchPage)).toBeLessThanOrEqual(1.2 * usualReadCount);
    });
});

describe('a spot request', () => {
    beforeEach(() => Promise.all([checkIn(lifter, gym), checkIn(viewer, gym)]));

    test('lasts 15 minutes', async () => {
        await lifter.call('gyms', 'requestSpot');
        await advanceClock(14 * MINUTE_MS);
        expect((await getLifterRow()).spotExpiresAt).not.toBeNull();

        await advanceClock(MINUTE_MS);
        expect((await getLifterRow()).spotExpiresAt).toBeNull();
    });

    test('can be cancelled', async () => {
        await lifter.call('gyms', 'requestSpot');
        await lifter.call('gyms', 'cancelSpotRequest');

        expect((await getLifterRow()).spotExpiresAt).toBeNull();
    });

    test('notifies the others checked in once, however often it is sent', async () => {
        await lifter.call('gyms', 'requestSpot');
        await lifter.call('gyms', 'requestSpot');

        expect(await readSpotPushes(viewer)).toMatchObject([
            { body: `@${lifter.handle} needs a spot at Ironworks.`, path: `/gym/${gym.id}` },
        ]);
        expect(await readSpotPushes(lifter)).toEqual([]);
    });

    test('on a friends-only check-in notifies only friends', async () => {
        const friend = await createMember();
        await Promise.all([makeFriends(lifter, friend), checkIn(friend, gym)]);
        await lifter.call('gyms', 'editCheckIn', { isFriendsOnly: true });

        await lifter.call('gyms', 'requestSpot');

        expect(await readSpotPushes(friend)).toHaveLength(1);
        expect(await readSpotPushes(viewer)).toEqual([]);
    });

    test.each([
        ['blocked the requester', () => blockMember(viewer, lifter)],
        ['checked out', () => viewer.call('gyms', 'checkOut')],
    ])('does not notify a member who %s', async (_, setUp) => {
        await setUp();

        await lifter.call('gyms', 'requestSpot');

        expect(await readSpotPushes(viewer)).toEqual([]);
    });

    test('is refused with discovery off', () =>
        expect(viewer.call('gyms', 'requestSpot')).rejects.toThrow('Turn on discovery'));
});

describe('totals', () => {
    test('count each check-in once on its day, including those that are not listed', async () => {
        await Promise.all([checkIn(lifter, gym), checkIn(viewer, gym)]);
        await checkIn(lifter, gym);
        await advanceClock(DAY_MS);
        await checkIn(lifter, gym);

        const totals = await gym.call('gyms', 'getCheckInTotals');

        expect(totals.map(({ count }) => count)).toEqual([0, 0, 0, 0, 0, 2, 1]);
    });

    test.each([
        ['Pacific/Kiritimati', 14 * 60],
        ['Pacific/Pago_Pago', -11 * 60],
    ])("use the date in the gym's time zone, %s", async (timeZone, utcOffsetMin) => {
        await adminDb.doc(`users/${gym.id}`).update({ timeZone });
        await checkIn(lifter, gym);

        const [{ at }] = await readHistory();
        expect(await gym.call('gyms', 'getCheckInTotals')).toContainEqual({
            date: toLocalDate(at.toMillis(), utcOffsetMin),
            count: 1,
        });
    });
});
