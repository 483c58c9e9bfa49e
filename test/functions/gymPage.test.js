import movePosition from '../../dev/seed/movePosition.js';
import { adminDb, waitForDocument } from '../support/admin.js';
import { checkIn, createGym, createUniquePosition } from '../support/gyms.js';
import { createMember, followMember, registerAccount } from '../support/members.js';
import { publishPost } from '../support/posts.js';
import { blockMember, listIds } from '../support/social.js';

let gym;
let member;

beforeEach(async () => {
    [gym, member] = await Promise.all([createGym(), createMember()]);
});

const listPagePostIds = () => listIds(member, 'gyms', 'listGymPosts', { gymId: gym.id });

async function getPostView(viewer, post) {
    const { items } = await viewer.call('posts', 'getPosts', { postIds: [post.id] });
    return items[0];
}

test("the page lists the gym's posts and those that tag it, but no story", async () => {
    const ownPost = await publishPost(gym, { gymId: gym.id });
    const [taggingPost] = await Promise.all([
        publishPost(member, { gymId: gym.id }),
        publishPost(member, { gymId: gym.id, type: 'story' }),
        publishPost(member),
    ]);

    expect(await listPagePostIds()).toEqual([taggingPost.id, ownPost.id]);
});

test("a followed gym's own post and story reach Home, and a post that tags it does not", async () => {
    const follower = await createMember();
    await followMember(follower, gym);

    const [post, story] = await Promise.all([
        publishPost(gym),
        publishPost(gym, { type: 'story' }),
        publishPost(member, { gymId: gym.id }),
    ]);

    expect(await listIds(follower, 'feed', 'listHomePosts')).toEqual([post.id]);
    expect(await listIds(follower, 'stories', 'listTrayStories')).toEqual([story.id]);
});

describe('a post that tags the gym', () => {
    let post;
    const setHidden = (account, isHidden) =>
        account.call('gyms', 'setPostHidden', { postId: post.id, isHidden });

    beforeEach(async () => {
        post = await publishPost(member, { gymId: gym.id });
    });

    test('moves from the page to Hidden posts when the gym hides it', async () => {
        await setHidden(gym, true);

        expect(await listPagePostIds()).toEqual([]);
        expect(await listIds(gym, 'gyms', 'listHiddenPosts')).toEqual([post.id]);
    });

    test('returns to the page when the gym shows it again', async () => {
        await setHidden(gym, true);
        await setHidden(gym, false);

        expect(await listPagePostIds()).toEqual([post.id]);
    });

    test('cannot be hidden by another gym', async () => {
        await expect(setHidden(await createGym(), true)).rejects.toThrow("doesn't tag your gym");
    });

    test("shows the gym's new name after a rename", async () => {
        await gym.call('accounts', 'updateProfile', {
            handle: gym.handle,
            name: 'Steelworks',
            bio: '',
            homeGymId: null,
        });
        await waitForDocument(`posts/${post.id}`, ({ gymName }) => gymName !== 'Ironworks');

        expect(await getPostView(member, post)).toMatchObject({ gymName: 'Steelworks' });
    });

    test('shows no tag while the gym is banned', async () => {
        await adminDb.doc(`profiles/${gym.id}`).update({ status: 'banned' });
        await waitForDocument(`posts/${post.id}`, ({ gymName }) => gymName !== 'Ironworks');

        expect(await getPostView(member, post)).toMatchObject({ gymId: null, gymName: null });
    });

    test('shows no tag to a viewer who blocked the gym', async () => {
        const viewer = await createMember();
        await blockMember(viewer, gym);

        expect(await getPostView(viewer, post)).toMatchObject({ gymId: null, gymName: null });
    });
});

test('after a gym moves, a check-in at its old position is refused', async () => {
    await gym.call('gyms', 'moveGym', {
        address: '2 New Road',
        ...movePosition(gym.position, 2000),
    });

    await expect(checkIn(member, gym)).rejects.toThrow("You're 2 km from Ironworks.");
});

test.each([
    ['moveGym', { address: '2 New Road', ...createUniquePosition() }],
    ['getCheckInTotals', {}],
    ['listHiddenPosts', {}],
    ['removeTrainer', { userId: 'trainer' }],
])('%s is refused for a member', (action, input) =>
    expect(member.call('gyms', action, input)).rejects.toThrow('Only a gym account can do that.'),
);

describe('similar gyms', () => {
    function findSimilarIds(account, distanceM) {
        const candidate = {
            name: 'Iron Works Gym',
            address: '9 Other Street',
            ...movePosition(gym.position, distanceM),
        };
        return listIds(account, 'gyms', 'findSimilarGyms', candidate);
    }

    test('are found within 300 m, and not beyond, during Profile Setup', async () => {
        const account = await registerAccount();

        expect(await findSimilarIds(account, 299)).toEqual([gym.id]);
        expect(await findSimilarIds(account, 301)).toEqual([]);
    });

    test("exclude the caller's own gym", async () => {
        expect(await findSimilarIds(gym, 10)).toEqual([]);
    });
});
