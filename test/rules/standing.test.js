import { doc, setDoc, updateDoc } from 'firebase/firestore';
import { HOUR_MS } from '../../functions/domain/time.js';
import { assertFails, assertSucceeds, buildNewDocument, seedMember } from '../support/rules.js';

const createFolder = (db) =>
    setDoc(doc(db, 'saveFolders/legs'), buildNewDocument({ userId: 'ana', name: 'Legs' }));

test.each([
    ['users', { type: 'moderator' }],
    ['users', { isPremium: true }],
    ['users', { throttledUntil: null }],
    ['profiles', { type: 'moderator' }],
])('a member cannot write to their own %s document %j', async (collectionName, fields) => {
    const db = await seedMember('ana');
    await assertFails(updateDoc(doc(db, collectionName, 'ana'), fields));
});

test('a banned member cannot lift their own ban', async () => {
    const db = await seedMember('ana', { status: 'banned' });
    await assertFails(updateDoc(doc(db, 'users/ana'), { status: 'active' }));
});

test('a member can write again once their throttle has ended', async () => {
    const db = await seedMember('ana', {
        user: { throttledUntil: new Date(Date.now() - HOUR_MS) },
    });
    await assertSucceeds(createFolder(db));
});

describe('a throttled member', () => {
    const throttledUntil = new Date(Date.now() + HOUR_MS);

    test('cannot create a document', async () => {
        await assertFails(createFolder(await seedMember('ana', { user: { throttledUntil } })));
    });

    test('can go private', async () => {
        const db = await seedMember('ana', { user: { throttledUntil } });
        await assertSucceeds(updateDoc(doc(db, 'profiles/ana'), { isPrivate: true }));
    });

    test('cannot go public', async () => {
        const db = await seedMember('ana', { isPrivate: true, user: { throttledUntil } });
        await assertFails(updateDoc(doc(db, 'profiles/ana'), { isPrivate: false }));
    });

    test('can turn discovery off', async () => {
        const db = await seedMember('ana', { user: { throttledUntil, discoverable: true } });
        await assertSucceeds(updateDoc(doc(db, 'users/ana'), { discoverable: false }));
    });

    test('cannot turn discovery on', async () => {
        const db = await seedMember('ana', { user: { throttledUntil } });
        await assertFails(updateDoc(doc(db, 'users/ana'), { discoverable: true }));
    });
});
