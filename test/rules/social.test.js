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

const SERVER_DOCUMENTS = {
    'blocks/ana_ben': { blockerId: 'ana', blockedId: 'ben' },
    'relations/ana': { blockedIds: ['ben'] },
    'activities/activity1': { userId: 'ana', actorId: 'ben', isUnread: true },
    'reports/report1': { reporterId: 'ana', targetUserId: 'ben', state: 'open' },
    'reportedFiles/photo1': { copyId: 'photo2' },
};
const CALLER_IDS = ['ana', 'ben', null];

function queryWhere(callerId, collectionName, ...filters) {
    return getDocs(query(collection(getDb(callerId), collectionName), ...filters));
}

beforeEach(() => Promise.all([seedMember('ana'), seedMember('ben')]));

describe.each(Object.entries(SERVER_DOCUMENTS))('%s', (path, data) => {
    const assertDeniedToAll = (request) =>
        Promise.all(CALLER_IDS.map((callerId) => assertFails(request(doc(getDb(callerId), path)))));

    test('no client can create it', () =>
        assertDeniedToAll((ref) => setDoc(ref, buildNewDocument(data))));

    test.each([
        ['get', getDoc],
        ['update', (ref) => updateDoc(ref, { v: 2 })],
        ['delete', deleteDoc],
    ])('no client can %s it', async (_operation, request) => {
        await seedDocuments({ [path]: data });
        await assertDeniedToAll(request);
    });
});

test('a member cannot query who blocked them', () =>
    assertFails(queryWhere('ben', 'blocks', where('blockedId', '==', 'ben'))));
test('a member cannot query the ids that they blocked', () =>
    assertFails(queryWhere('ana', 'blocks', where('blockerId', '==', 'ana'))));
test('a member cannot query who reported them', () =>
    assertFails(queryWhere('ben', 'reports', where('targetUserId', '==', 'ben'))));

describe('unread Activity', () => {
    const queryUnread = (callerId) =>
        queryWhere(
            callerId,
            'activities',
            where('userId', '==', 'ana'),
            where('isUnread', '==', true),
        );

    test('its recipient queries it', () => assertSucceeds(queryUnread('ana')));
    test.each(['ben', null])('%s cannot query it', (callerId) =>
        assertFails(queryUnread(callerId)),
    );
});
