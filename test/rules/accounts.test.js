/** The rules of users and profiles, and the account collections that only the server touches. */
import {
    collection,
    deleteDoc,
    deleteField,
    doc,
    getDoc,
    getDocs,
    setDoc,
    updateDoc,
} from 'firebase/firestore';
import { NOTIFICATION_KINDS } from '../../functions/domain/notificationKinds.js';
import {
    assertFails,
    assertSucceeds,
    buildNewDocument,
    getDb,
    seedDocuments,
    seedMember,
} from '../support/rules.js';

const NON_OWNERS = [
    ['another member', 'ben'],
    ['a signed-out caller', null],
];

const getRef = (callerId, path) => doc(getDb(callerId), path);

beforeEach(() => Promise.all([seedMember('ana'), seedMember('ben')]));

describe.each([
    ['users', { discoverable: true }],
    ['profiles', { isPrivate: true }],
])('%s', (collectionName, setting) => {
    const path = `${collectionName}/ana`;

    test('the owner changes a setting', () =>
        assertSucceeds(updateDoc(getRef('ana', path), setting)));

    test.each(NON_OWNERS)('%s cannot change it', (_description, callerId) =>
        assertFails(updateDoc(getRef(callerId, path), setting)),
    );

    test.each(['onboarding', 'banned', 'deleted'])(
        'an owner who is %s cannot change it',
        async (status) => {
            await seedMember('ana', { status });
            await assertFails(updateDoc(getRef('ana', path), setting));
        },
    );

    test.each([
        { type: 'moderator' },
        { status: 'deleted' },
        { isPremium: true },
        { entitlements: ['pro'] },
        { extraKey: 1 },
        { v: 2 },
    ])('the owner cannot add %j to the change', (fields) =>
        assertFails(updateDoc(getRef('ana', path), { ...setting, ...fields })),
    );

    test('the owner cannot delete the document', () => assertFails(deleteDoc(getRef('ana', path))));

    test.each([
        ['their own id', 'cy'],
        ['a forged id', 'ana'],
    ])('nobody creates one under %s', (_description, callerId) => {
        const data = buildNewDocument({ status: 'active', type: 'member', ...setting });
        return assertFails(setDoc(getRef(callerId, `${collectionName}/cy`), data));
    });

    test('nobody lists the collection', () =>
        assertFails(getDocs(collection(getDb('ana'), collectionName))));
});

describe('a User document', () => {
    const updateUser = (fields) => updateDoc(getRef('ana', 'users/ana'), fields);

    test('is read by its owner', () => assertSucceeds(getDoc(getRef('ana', 'users/ana'))));

    test.each(NON_OWNERS)('is hidden from %s', (_description, callerId) =>
        assertFails(getDoc(getRef(callerId, 'users/ana'))),
    );

    test('accepts every notification kind', () =>
        assertSucceeds(updateUser({ mutedNotificationKinds: NOTIFICATION_KINDS })));

    test('accepts a time zone', () =>
        assertSucceeds(updateUser({ timeZone: 'America/Argentina/Buenos_Aires' })));

    test.each([
        { birthDate: '1980-01-01' },
        { address: 'ben@example.com' },
        { isAddressConfirmed: true },
        { minAuthTimeSec: 0 },
        { throttledUntil: new Date(0) },
    ])('refuses the server-only field %j', (fields) => assertFails(updateUser(fields)));

    test.each([
        { discoverable: 'yes' },
        { mutedNotificationKinds: ['unknown'] },
        { mutedNotificationKinds: ['like', 'like'] },
        { mutedNotificationKinds: 'like' },
        { timeZone: 'x'.repeat(65) },
        { timeZone: 60 },
    ])('refuses the malformed setting %j', (fields) => assertFails(updateUser(fields)));

    test('keeps its discovery field', () =>
        assertFails(updateUser({ discoverable: deleteField() })));
});

test.each([
    { handle: 'ben' },
    { name: 'Ben' },
    { photo: { id: 'photo', thumbnailId: 'thumbnail' } },
    { followerCount: 9000 },
    { isPrivate: 'yes' },
])('a profile refuses a direct write of %j', (fields) =>
    assertFails(updateDoc(getRef('ana', 'profiles/ana'), fields)),
);

describe.each(['handles', 'passwords', 'codes', 'pushTokens', 'sweepCursors'])(
    '%s',
    (collectionName) => {
        const path = `${collectionName}/ana`;

        test.each([['the owner', 'ana'], ...NON_OWNERS])(
            'is closed to %s',
            async (_description, callerId) => {
                await seedDocuments({ [path]: { v: 1, userId: 'ana' } });

                await assertFails(getDoc(getRef(callerId, path)));
                await assertFails(setDoc(getRef(callerId, path), { v: 1, userId: callerId }));
                await assertFails(deleteDoc(getRef(callerId, path)));
            },
        );
    },
);
