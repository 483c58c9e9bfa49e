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
import { HOUR_MS } from '../../functions/domain/time.js';
import {
    assertFails,
    assertSucceeds,
    buildNewDocument,
    getDb,
    seedDocuments,
    seedMember,
} from '../support/rules.js';

const STORY_PATH = 'posts/story1';
const VIEW_PATH = 'storyViews/story1_ana';
const VIEW = { postId: 'story1', userId: 'ana' };

const createView = (callerId, overrides, path = VIEW_PATH) =>
    setDoc(doc(getDb(callerId), path), buildNewDocument({ ...VIEW, ...overrides }));

function seedStory(overrides) {
    const expiresAt = new Date(Date.now() + HOUR_MS);
    const story = { authorId: 'ben', type: 'story', state: 'published', expiresAt };
    return seedDocuments({ [STORY_PATH]: { ...story, ...overrides } });
}

beforeEach(() => Promise.all([seedMember('ana'), seedMember('ben'), seedStory()]));

test('a member records their view of a story', () => assertSucceeds(createView('ana')));
test('a signed-out caller cannot record a view', () => assertFails(createView(null)));
test("a member cannot record another's view", () => assertFails(createView('ben')));
test('the id must name the member', () =>
    assertFails(createView('ana', {}, 'storyViews/story1_ben')));
test('the id must name the story', () =>
    assertFails(createView('ana', {}, 'storyViews/story2_ana')));
test('an extra key is denied', () => assertFails(createView('ana', { isAnonymous: true })));
test('only the server sets the time of a view', () =>
    assertFails(createView('ana', { createdAt: new Date(0) })));

test('only a story can be viewed', async () => {
    await seedStory({ type: 'photo' });
    await assertFails(createView('ana'));
});

test("a non-follower cannot view a private account's story", async () => {
    await seedMember('ben', { isPrivate: true });
    await assertFails(createView('ana'));
});

test('a blocked member cannot view a story', async () => {
    await seedDocuments({ 'blocks/ben_ana': {} });
    await assertFails(createView('ana'));
});

test('an author cannot extend their story', () => {
    const expiresAt = new Date(Date.now() + 48 * HOUR_MS);
    return assertFails(updateDoc(doc(getDb('ben'), STORY_PATH), { expiresAt }));
});

describe('an expired story', () => {
    beforeEach(() => seedStory({ expiresAt: new Date(Date.now() - 1000) }));

    test('cannot be viewed', () => assertFails(createView('ana')));
    test('cannot be read', () => assertFails(getDoc(doc(getDb('ana'), STORY_PATH))));
});

describe('an existing view', () => {
    const getViewRef = (callerId) => doc(getDb(callerId), VIEW_PATH);
    beforeEach(() => seedDocuments({ [VIEW_PATH]: VIEW }));

    test('its owner reads it', () => assertSucceeds(getDoc(getViewRef('ana'))));
    test('another member cannot read it', () => assertFails(getDoc(getViewRef('ben'))));
    test('a signed-out caller cannot read it', () => assertFails(getDoc(getViewRef(null))));
    test('it cannot be rewritten', () => assertFails(createView('ana')));
    test('it cannot be deleted', () => assertFails(deleteDoc(getViewRef('ana'))));
    test('the views of a story cannot be listed', () => {
        const views = collection(getDb('ben'), 'storyViews');
        return assertFails(getDocs(query(views, where('postId', '==', 'story1'))));
    });
});
