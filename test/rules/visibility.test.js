import { collection, doc, getDoc, getDocs, query, setDoc, where } from 'firebase/firestore';
import {
    assertFails,
    assertSucceeds,
    buildNewDocument,
    getDb,
    seedDocuments,
    seedMember,
} from '../support/rules.js';
import {
    getActualResults,
    getExpectedResults,
    VISIBILITY_CASES,
} from '../support/visibilityCases.js';

const POST = { authorId: 'owner', type: 'photo', state: 'published' };
const REACTION = { postId: 'post1', userId: 'viewer' };

async function isAllowed(request) {
    try {
        await request;
        return true;
    } catch (error) {
        if (error.code !== 'permission-denied') throw error;
        return false;
    }
}

function queryByFields(db, collectionName, fields) {
    const filters = Object.entries(fields).map(([field, value]) => where(field, '==', value));
    return getDocs(query(collection(db, collectionName), ...filters));
}

/** Every direct read or write that depends on seeing another member. `db` is the viewer's. */
const SURFACES = [
    {
        name: 'get the profile',
        level: 'profile',
        isShown: (db) => isAllowed(getDoc(doc(db, 'profiles/owner'))),
    },
    {
        name: 'get a post',
        level: 'content',
        isShown: (db) => isAllowed(getDoc(doc(db, 'posts/post1'))),
    },
    {
        name: 'list posts',
        level: 'content',
        isShown: (db) => isAllowed(queryByFields(db, 'posts', POST)),
    },
    {
        name: 'like',
        level: 'content',
        isShown: (db) =>
            isAllowed(setDoc(doc(db, 'likes/post1_viewer'), buildNewDocument(REACTION))),
    },
    {
        name: 'comment',
        level: 'content',
        isShown: (db) =>
            isAllowed(
                setDoc(doc(db, 'comments/new'), buildNewDocument({ ...REACTION, text: 'Hi' })),
            ),
    },
];

async function seedCase({ isPrivate, status, follow, isFollowedByOwner, blocker }) {
    await Promise.all([seedMember('viewer'), seedMember('owner', { isPrivate, status })]);
    await seedDocuments({
        'posts/post1': POST,
        'comments/comment1': { postId: 'post1', userId: 'owner', text: 'Thanks, all.' },
        'media/photo1': { ownerId: 'owner', parentPath: 'posts/post1' },
        ...(follow && { 'follows/viewer_owner': { status: follow } }),
        ...(isFollowedByOwner && { 'follows/owner_viewer': { status: 'active' } }),
        ...(blocker === 'viewer' && { 'blocks/viewer_owner': {} }),
        ...(blocker === 'owner' && { 'blocks/owner_viewer': {} }),
    });
}

test.each(VISIBILITY_CASES)(
    'the rules give $title visibility "$expected"',
    async (visibilityCase) => {
        await seedCase(visibilityCase);
        expect(await getActualResults(SURFACES, getDb('viewer'))).toEqual(
            getExpectedResults(SURFACES, visibilityCase),
        );
    },
);

describe('a private post', () => {
    beforeEach(() => seedCase({ isPrivate: true }));

    test('its author reads it', () => assertSucceeds(getDoc(doc(getDb('owner'), 'posts/post1'))));

    test.each(['comments/comment1', 'media/photo1'])('a non-follower cannot get %s', (path) =>
        assertFails(getDoc(doc(getDb('viewer'), path))),
    );

    test.each([
        ['posts', { state: 'published' }],
        ['comments', { postId: 'post1' }],
        ['likes', { postId: 'post1' }],
        ['media', { parentPath: 'posts/post1' }],
        ['timelineEntries', { postId: 'post1' }],
        ['activities', { postId: 'post1', isUnread: true }],
    ])('a non-follower cannot query %s by %j', (collectionName, fields) =>
        assertFails(queryByFields(getDb('viewer'), collectionName, fields)),
    );
});
