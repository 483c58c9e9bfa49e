import {
    collection,
    deleteDoc,
    doc,
    getDoc,
    getDocs,
    query,
    setDoc,
    updateDoc,
    where,
} from 'firebase/firestore';
import {
    assertFails,
    assertSucceeds,
    buildNewDocument,
    getDb,
    seedDocuments,
    seedMember,
} from '../support/rules.js';

const GYM = { ownerUserId: 'iron', name: 'Ironworks', address: '12 Foundry Lane', lat: 1, lng: 2 };
const CHECK_IN = { userId: 'ana', gymId: 'iron', at: new Date(0) };
const POSITION = { cell: '8:8', parentCell: '1:1', discoverable: true };
const COLLABORATION = { gymId: 'iron', creatorId: 'ana', senderId: 'ana', status: 'pending' };

const getRef = (callerId, path) => doc(getDb(callerId), path);
const listWhere = (callerId, collectionName, field, value) =>
    getDocs(query(collection(getDb(callerId), collectionName), where(field, '==', value)));

beforeEach(() =>
    Promise.all([
        seedMember('ana'),
        seedMember('ben'),
        seedMember('iron', { type: 'gym' }),
        seedDocuments({
            'gyms/iron': GYM,
            'activeCheckIns/ana': CHECK_IN,
            'checkIns/first': CHECK_IN,
            'positions/ana': POSITION,
            'collaborations/ana_iron': COLLABORATION,
            'checkInTotals/iron_2027-01-08': { gymId: 'iron', count: 1 },
            'removedAffiliations/iron_ana': { gymId: 'iron', trainerId: 'ana' },
        }),
    ]),
);

describe('a gym', () => {
    test('a member reads it', () => assertSucceeds(getDoc(getRef('ana', 'gyms/iron'))));
    test('a signed-out caller cannot read it', () =>
        assertFails(getDoc(getRef(null, 'gyms/iron'))));

    test('a member whom it blocked cannot read it', async () => {
        await seedDocuments({ 'blocks/iron_ana': { blockerId: 'iron', blockedId: 'ana' } });
        await assertFails(getDoc(getRef('ana', 'gyms/iron')));
    });
});

describe.each(['activeCheckIns/ana', 'checkIns/first'])('%s', (path) => {
    test('its owner reads it', () => assertSucceeds(getDoc(getRef('ana', path))));
    test('another member cannot read it', () => assertFails(getDoc(getRef('ben', path))));
    test('the gym cannot read it', () => assertFails(getDoc(getRef('iron', path))));
    test('a signed-out caller cannot read it', () => assertFails(getDoc(getRef(null, path))));
});

describe('past check-ins', () => {
    test('their owner lists them', () =>
        assertSucceeds(listWhere('ana', 'checkIns', 'userId', 'ana')));
    test('another member cannot list them', () =>
        assertFails(listWhere('ben', 'checkIns', 'userId', 'ana')));
    test('the gym cannot list them', () =>
        assertFails(listWhere('iron', 'checkIns', 'gymId', 'iron')));
});

test('positions cannot be queried by cell', () =>
    assertFails(listWhere('ben', 'positions', 'cell', '8:8')));

test.each([
    ['ana', 'positions/ana'],
    ['ben', 'positions/ana'],
    [null, 'positions/ana'],
    ['ben', 'collaborations/ana_iron'],
    ['ana', 'checkInTotals/iron_2027-01-08'],
    ['ben', 'removedAffiliations/iron_ana'],
])('caller %s cannot read %s', (callerId, path) => assertFails(getDoc(getRef(callerId, path))));

test.each([
    ['another member renaming a gym', 'ana', 'gyms/iron', { name: 'Mine' }],
    ['a signed-out caller renaming a gym', null, 'gyms/iron', { name: 'Mine' }],
    ['a gym changing its owner', 'iron', 'gyms/iron', { ownerUserId: 'ana' }],
    ['a gym adding an extra key', 'iron', 'gyms/iron', { isVerified: true }],
    ['a gym changing its totals', 'iron', 'checkInTotals/iron_2027-01-08', { count: 99 }],
    ['a member extending their check-in', 'ana', 'activeCheckIns/ana', { at: new Date() }],
    ['a member changing a past check-in', 'ana', 'checkIns/first', { gymId: 'other' }],
    ['a member changing their cell', 'ana', 'positions/ana', { cell: '9:9' }],
    [
        'a sender accepting a collaboration',
        'ana',
        'collaborations/ana_iron',
        { status: 'accepted' },
    ],
    [
        'a recipient accepting a collaboration',
        'iron',
        'collaborations/ana_iron',
        { status: 'accepted' },
    ],
    ['a member becoming a gym', 'ana', 'users/ana', { type: 'gym' }],
    ['a member becoming a trainer', 'ana', 'profiles/ana', { type: 'trainer' }],
    ['a member linking a gym', 'ana', 'profiles/ana', { affiliationGymIds: ['iron'] }],
])('a direct update is denied: %s', (_, callerId, path, fields) =>
    assertFails(updateDoc(getRef(callerId, path), fields)),
);

test.each([
    ['their own gym', 'gyms/ben', { ...GYM, ownerUserId: 'ben' }],
    ['their own check-in', 'activeCheckIns/ben', { ...CHECK_IN, userId: 'ben' }],
    ['a check-in with a forged user id', 'checkIns/second', CHECK_IN],
    ['their own position', 'positions/ben', POSITION],
    [
        'an accepted collaboration',
        'collaborations/ben_iron',
        { ...COLLABORATION, creatorId: 'ben', status: 'accepted' },
    ],
])('a member cannot create %s', (_, path, fields) =>
    assertFails(setDoc(getRef('ben', path), buildNewDocument(fields))),
);

test.each(['gyms/iron', 'activeCheckIns/ana', 'removedAffiliations/iron_ana'])(
    'a member cannot delete %s',
    (path) => assertFails(deleteDoc(getRef('ana', path))),
);
