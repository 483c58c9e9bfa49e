import { waitForDocument } from '../support/admin.js';
import { createGym, startCollaboration } from '../support/gyms.js';
import { createMember, createUniqueName } from '../support/members.js';
import { publishPost } from '../support/posts.js';
import { blockMember, listIds } from '../support/social.js';

let gym;
let creator;
let viewer;

beforeEach(async () => {
    [gym, creator, viewer] = await Promise.all([createGym(), createMember(), createMember()]);
});

const proposeTo = (sender, { id }) => sender.call('gyms', 'proposeCollaboration', { userId: id });
const acceptFrom = (recipient, { id }) =>
    recipient.call('gyms', 'acceptCollaboration', { userId: id });
const endWith = (account, { id }) => account.call('gyms', 'endCollaboration', { userId: id });
const listCollaboratorIds = () => listIds(viewer, 'gyms', 'listCollaborators', { gymId: gym.id });
const listGymPostIds = () => listIds(viewer, 'gyms', 'listGymPosts', { gymId: gym.id });
const listCreatorPostIds = () =>
    listIds(viewer, 'posts', 'listMemberPosts', { userId: creator.id, type: 'photo' });

async function listActivityKinds(account) {
    const { items } = await account.call('activity', 'listActivity');
    return items.map(({ kind }) => kind);
}

async function getCollaborator(post) {
    const { items } = await viewer.call('posts', 'getPosts', { postIds: [post.id] });
    return items[0].collaborator;
}

describe('an invitation', () => {
    beforeEach(() => proposeTo(gym, creator));

    test("reaches the creator's Activity and pending list", async () => {
        const { items } = await creator.call('gyms', 'listOwnCollaborations', {
            status: 'pending',
        });

        expect(items).toMatchObject([{ id: gym.id, collaborationState: 'received' }]);
        expect(await listActivityKinds(creator)).toEqual(['invitation']);
    });

    test('lists the creator on the Gym Page only once accepted', async () => {
        expect(await listCollaboratorIds()).toEqual([]);

        await acceptFrom(creator, gym);
        expect(await listCollaboratorIds()).toEqual([creator.id]);
    });

    test('tells the gym when it is accepted', async () => {
        await acceptFrom(creator, gym);

        expect(await listActivityKinds(gym)).toEqual(['collaborationAcceptance']);
    });

    test('cannot be accepted by its sender', () =>
        expect(acceptFrom(gym, creator)).rejects.toThrow('no longer open'));

    test('stays pending when it is sent twice', async () => {
        await proposeTo(gym, creator);

        expect(await gym.call('gyms', 'getCollaboration', { userId: creator.id })).toEqual({
            state: 'sent',
        });
    });

    test("is accepted by the creator's own request", async () => {
        expect(await proposeTo(creator, gym)).toEqual({ state: 'accepted' });
        expect(await listCollaboratorIds()).toEqual([creator.id]);
    });

    test('leaves Activity when it is declined', async () => {
        await endWith(creator, gym);

        expect(await listActivityKinds(creator)).toEqual([]);
    });

    test('does not let a post name the creator', async () => {
        const post = await publishPost(gym, { collaboratorIds: [creator.id] });

        expect(post).toMatchObject({ collaboratorIds: [], collaborator: null });
    });
});

test("a creator's request reaches the gym's Activity", async () => {
    await proposeTo(creator, gym);

    expect(await listActivityKinds(gym)).toEqual(['collaborationRequest']);
});

test('two members cannot collaborate', () =>
    expect(proposeTo(creator, viewer)).rejects.toThrow('between a gym and a member'));

test('a gym cannot invite a member who blocked it', async () => {
    await blockMember(creator, gym);

    await expect(proposeTo(gym, creator)).rejects.toThrow('This account is unavailable.');
});

test("a creator's collaborative post shows on the Gym Page without a gym tag", async () => {
    await startCollaboration(gym, creator);

    const post = await publishPost(creator, { collaboratorIds: [gym.id] });

    expect(await listGymPostIds()).toEqual([post.id]);
});

describe("a gym's collaborative post", () => {
    let post;

    beforeEach(async () => {
        await startCollaboration(gym, creator);
        post = await publishPost(gym, { collaboratorIds: [creator.id] });
    });

    test('names the creator and shows on both pages', async () => {
        expect(await getCollaborator(post)).toEqual({
            id: creator.id,
            handle: creator.handle,
            type: 'member',
        });
        expect(await listGymPostIds()).toEqual([post.id]);
        expect(await listCreatorPostIds()).toEqual([post.id]);
    });

    test("shows the creator's new handle", async () => {
        const handle = createUniqueName();
        await creator.call('accounts', 'updateProfile', {
            handle,
            name: creator.name,
            bio: '',
            homeGymId: null,
        });
        await waitForDocument(
            `posts/${post.id}`,
            ({ collaborator }) => collaborator.handle !== creator.handle,
        );

        expect(await getCollaborator(post)).toMatchObject({ handle });
    });

    test.each([
        ['the collaboration ends', () => endWith(creator, gym)],
        [
            'the creator leaves the post',
            () => creator.call('gyms', 'leavePost', { postId: post.id }),
        ],
        ['the creator blocks the viewer', () => blockMember(creator, viewer)],
    ])('no longer names the creator once %s', async (_, applyChange) => {
        await applyChange();

        expect(await getCollaborator(post)).toBeNull();
        expect(await listCreatorPostIds()).toEqual([]);
    });

    test('keeps its collaborator when another member asks to leave it', async () => {
        await viewer.call('gyms', 'leavePost', { postId: post.id });

        expect(await getCollaborator(post)).toMatchObject({ id: creator.id });
    });

    test('loses its collaboration when the creator blocks the gym', async () => {
        await blockMember(creator, gym);
        await waitForDocument(`posts/${post.id}`, ({ collaborator }) => collaborator === null);

        expect(await listCollaboratorIds()).toEqual([]);
    });
});
