import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { doc, getDoc } from 'firebase/firestore';
import createDocuments from '../../dev/seed/createDocuments.js';
import movePosition from '../../dev/seed/movePosition.js';
import runAction from '../../dev/seed/runAction.js';
import {
    getCell,
    getCellDistanceKm,
    getParentCell,
    listChildCells,
    snapPosition,
} from '../../functions/domain/grid.js';
import listCellFilters from '../../functions/domain/listCellFilters.js';
import countDocumentReads from '../bench/harness/countDocumentReads.js';
import { adminDb, readDocument, waitForDeletion, waitForDocument } from '../support/admin.js';
import {
    buildPositionDocument,
    checkIn,
    createGym,
    createMemberAt,
    setDiscoverable,
} from '../support/gyms.js';
import { createMember } from '../support/members.js';
import { listIds } from '../support/social.js';

const EAST = 90;
const WEST = 270;
const DEGREES_BETWEEN_TESTS = 5;

let viewer;
let origin = { lat: 60, lng: -170 };

beforeAll(async () => {
    viewer = await createMember();
});

beforeEach(() => {
    origin = { ...origin, lng: origin.lng + DEGREES_BETWEEN_TESTS };
});

function listNearbyIds(position, radiusKm, member = viewer) {
    return listIds(member, 'location', 'listNearbyMembers', { position, radiusKm });
}

async function listAllPages(radiusKm) {
    const items = [];
    let cursor = null;
    do {
        const page = await viewer.call('location', 'listNearbyMembers', {
            position: origin,
            radiusKm,
            cursor,
        });
        items.push(...page.items);
        cursor = page.nextCursor;
    } while (cursor);
    return items;
}

/** Writes a profile and a position for each cell, without Auth accounts. Resolves with the ids. */
async function generateMembersIn(cells) {
    const ids = cells.map(() => randomUUID());
    const profile = {
        name: 'Generated',
        type: 'member',
        status: 'active',
        photo: null,
        isPrivate: true,
    };
    await createDocuments(
        ids.flatMap((id, index) => [
            { path: `profiles/${id}`, handle: id, ...profile },
            buildPositionDocument(id, cells[index]),
        ]),
    );
    return ids;
}

describe('the stored position', () => {
    test('holds the cell and no coordinates', async () => {
        const member = await createMemberAt(origin);

        expect(await readDocument(`positions/${member.id}`)).toEqual({
            v: 1,
            cell: getCell(origin),
            parentCell: getParentCell(getCell(origin)),
            discoverable: true,
            sortKey: expect.any(String),
        });
    });

    test('is not written while discovery and dating are off', async () => {
        await viewer.call('location', 'savePosition', origin);

        expect(await readDocument(`positions/${viewer.id}`)).toBeUndefined();
    });

    test('is deleted when discovery is turned off', async () => {
        const member = await createMemberAt(origin);

        await setDiscoverable(member, false);

        await waitForDeletion(`positions/${member.id}`);
        expect(await listNearbyIds(origin, 1)).toEqual([]);
    });

    test('is kept for dating, but leaves Nearby, when discovery is turned off', async () => {
        const member = await createMemberAt(origin);
        await adminDb.doc(`datingProfiles/${member.id}`).set({ enabled: true });

        await setDiscoverable(member, false);

        await waitForDocument(`positions/${member.id}`, ({ discoverable }) => !discoverable);
        expect(await listNearbyIds(origin, 1)).toEqual([]);
    });
});

describe('Nearby', () => {
    test('gives each member within the radius their band, nearest band first', async () => {
        const distancesM = [30_000, 18_000, 7500, 3200, 100];
        await generateMembersIn(
            distancesM.map((distanceM) => getCell(movePosition(origin, distanceM))),
        );

        const bands = (await listAllPages(25)).map(({ band }) => band);

        expect(bands).toEqual(['under1', '1to5', '5to10', 'over10']);
    });

    test('orders a band by name, not by distance', async () => {
        const [nearMember, farMember] = await Promise.all([
            createMemberAt(movePosition(origin, 12_000), { name: 'Zed' }),
            createMemberAt(movePosition(origin, 45_000), { name: 'Abe' }),
        ]);

        expect(await listNearbyIds(origin, 50)).toEqual([farMember.id, nearMember.id]);
    });

    test('omits the caller', async () => {
        const member = await createMemberAt(origin);

        expect(await listNearbyIds(origin, 1, member)).toEqual([]);
    });

    test('finds a member 40 m away across a cell edge', async () => {
        const [southPosition, northPosition] = [480, 520].map((distanceM) =>
            movePosition(snapPosition(origin), distanceM),
        );
        const member = await createMemberAt(northPosition);

        expect(getCell(southPosition)).not.toBe(getCell(northPosition));
        expect(await listNearbyIds(southPosition, 1)).toEqual([member.id]);
    });

    test.each([
        ['east across the 180th meridian', { lng: 179.999 }, 600, EAST, 1],
        ['west across the 180th meridian', { lng: -179.99 }, 47_000, WEST, 50],
        ['east at 70° north', { lat: 70 }, 48_000, EAST, 50],
    ])('finds a member %s', async (_, coordinates, distanceM, bearing, radiusKm) => {
        const position = { ...origin, ...coordinates };
        const member = await createMemberAt(movePosition(position, distanceM, bearing));

        expect(await listNearbyIds(position, radiusKm)).toContain(member.id);
    });

    test('pages through 70 members, each exactly once', async () => {
        const cells = range(70).map((index) =>
            getCell(movePosition(origin, Math.max(0, index - 25) * 1000, index * 37)),
        );
        const expectedIds = await generateMembersIn(cells);

        const ids = (await listAllPages(50)).map(({ id }) => id);

        expect(ids.sort()).toEqual(expectedIds.sort());
    });

    test('reads at most 150 documents with 160 members just outside the radius', async () => {
        const originCell = getCell(origin);
        const outsideCell = listCellFilters(originCell, 25)
            .at(-1)
            .values.flatMap(listChildCells)
            .find((cell) => getCellDistanceKm(originCell, cell) > 25);
        await generateMembersIn(Array(160).fill(outsideCell));

        const readCount = await countDocumentReads(() =>
            runAction(viewer, 'location', 'listNearbyMembers', { position: origin, radiusKm: 25 }),
        );

        expect(readCount).toBeLessThanOrEqual(150);
    });

    test('refuses a radius that is not offered', () =>
        expect(listNearbyIds(origin, 7)).rejects.toThrow('Choose a radius'));
});

describe("another member's position", () => {
    const SUMMARY_KEYS = ['id', 'handle', 'name', 'type', 'photo', 'isPrivate'];
    let gym;
    let member;

    beforeEach(async () => {
        [gym, member] = await Promise.all([
            createGym({ position: movePosition(origin, 200, 45) }),
            createMemberAt(origin),
        ]);
        await checkIn(member, gym, { position: origin });
    });

    test('is only a band in a Nearby reply', async () => {
        const input = { position: movePosition(origin, 3200), radiusKm: 5 };

        const { items, ...otherFields } = await viewer.call('location', 'listNearbyMembers', input);

        expect(Object.keys(items[0])).toEqual([...SUMMARY_KEYS, 'followStatus', 'band']);
        expect(otherFields).toEqual({ nextCursor: null });
    });

    test('is absent from a training now reply', async () => {
        const { items } = await viewer.call('gyms', 'listTrainingNow', { gymId: gym.id });

        expect(Object.keys(items[0])).toEqual([...SUMMARY_KEYS, 'at', 'category', 'spotExpiresAt']);
    });

    test('is absent from every document of theirs that the viewer can read', async () => {
        const { checkInId } = await readDocument(`activeCheckIns/${member.id}`);
        const collections = await adminDb.listCollections();
        const paths = [
            `checkIns/${checkInId}`,
            ...collections.map(({ id }) => `${id}/${member.id}`),
        ];

        const results = await Promise.allSettled(paths.map((path) => getDoc(doc(viewer.db, path))));

        const snapshots = results
            .map(({ value }) => value)
            .filter((snapshot) => snapshot?.exists());
        expect(snapshots.map(({ ref }) => ref.path)).toEqual([`profiles/${member.id}`]);
        const profileText = JSON.stringify(snapshots[0].data());
        expect(profileText).not.toContain(getCell(origin));
        expect(profileText).not.toMatch(/"(lat|lng|cell|parentCell)"/);
    });
});
