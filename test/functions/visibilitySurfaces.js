/**
 * Every server response that can show one member to another. Add a row for each new one:
 *
 * level           The least visibility at which it shows the owner: 'profile' or 'content'.
 * isShown(scene)  Whether `scene.viewer` is shown `scene.owner` or their content.
 * setUp(scene)    Optional. Runs while both are public and unrelated.
 * needsFollow     Optional. Limits the row to the cases in which the viewer follows the owner.
 *
 * A scene is `{ viewer, owner, post, bystander, bystanderPost, gym }`. `post` is the owner's, and
 * tags `gym`.
 */
import { enableDating, listCards } from '../support/dating.js';
import {
    checkIn,
    saveTrainerProfile,
    setDiscoverable,
    sharePosition,
    startCollaboration,
} from '../support/gyms.js';
import { followMember } from '../support/members.js';
import { addComment, likePost, publishPost } from '../support/posts.js';
import { publishStory, viewStory } from '../support/reelsAndStories.js';
import { createFolder, savePost } from '../support/saved.js';
import { waitForActivity } from '../support/social.js';

function returnNullIfNotFound(error) {
    if (error.code !== 'functions/not-found') throw error;
    return null;
}

/** Creates an `isShown` that looks for the owner's id anywhere in an action's response. */
function createResponseCheck(area, action, getInput = () => ({})) {
    return async function isOwnerInResponse(scene) {
        const response = await scene.viewer
            .call(area, action, getInput(scene))
            .catch(returnNullIfNotFound);
        return JSON.stringify(response).includes(scene.owner.id);
    };
}

/** Creates an `isShown` for an action that is refused when the owner is hidden. */
function createAcceptanceCheck(area, action, getInput) {
    return async function isAccepted(scene) {
        const call = scene.viewer.call(area, action, getInput(scene));
        return Boolean(await call.then(() => true, returnNullIfNotFound));
    };
}

export default [
    {
        name: 'search',
        level: 'profile',
        isShown: createResponseCheck('search', 'searchProfiles', ({ owner }) => ({
            text: owner.handle,
        })),
    },
    {
        name: "a third member's followers",
        level: 'profile',
        setUp: ({ owner, bystander }) => followMember(owner, bystander),
        isShown: createResponseCheck('follows', 'listConnections', ({ bystander }) => ({
            userId: bystander.id,
            kind: 'followers',
        })),
    },
    {
        name: "comments on a third member's post",
        level: 'profile',
        setUp: ({ owner, bystanderPost }) => addComment(owner, bystanderPost, 'Strong.'),
        isShown: createResponseCheck('comments', 'listComments', ({ bystanderPost }) => ({
            postId: bystanderPost.id,
        })),
    },
    {
        name: 'Activity',
        level: 'profile',
        async setUp({ viewer, owner }) {
            await likePost(owner, await publishPost(viewer));
            await waitForActivity(viewer, 1);
        },
        isShown: createResponseCheck('activity', 'listActivity'),
    },
    {
        name: 'Nearby',
        level: 'profile',
        setUp: ({ owner, gym }) => sharePosition(owner, gym.position),
        isShown: createResponseCheck('location', 'listNearbyMembers', ({ gym }) => ({
            position: gym.position,
            radiusKm: 1,
        })),
    },
    {
        name: 'training now',
        level: 'profile',
        setUp: ({ owner, gym }) => Promise.all([setDiscoverable(owner, true), checkIn(owner, gym)]),
        isShown: createResponseCheck('gyms', 'listTrainingNow', ({ gym }) => ({ gymId: gym.id })),
    },
    {
        name: "a gym's trainers",
        level: 'profile',
        setUp: ({ owner, gym }) => saveTrainerProfile(owner, { gyms: [gym] }),
        isShown: createResponseCheck('gyms', 'listTrainers', ({ gym }) => ({ gymId: gym.id })),
    },
    {
        name: "a gym's collaborators",
        level: 'profile',
        setUp: ({ owner, gym }) => startCollaboration(gym, owner),
        isShown: createResponseCheck('gyms', 'listCollaborators', ({ gym }) => ({ gymId: gym.id })),
    },
    {
        name: "a gym's posts",
        level: 'content',
        isShown: createResponseCheck('gyms', 'listGymPosts', ({ gym }) => ({ gymId: gym.id })),
    },
    {
        name: 'Swipe',
        level: 'profile',
        async setUp({ viewer, owner, gym: { position } }) {
            await enableDating(viewer, { position });
            await enableDating(owner, { position, bio: owner.handle });
        },
        async isShown({ viewer, owner, gym: { position } }) {
            const cards = await listCards({ ...viewer, position });
            return cards.some((card) => card.bio === owner.handle);
        },
    },
    {
        name: 'Home',
        level: 'content',
        needsFollow: true,
        isShown: createResponseCheck('feed', 'listHomePosts'),
    },
    {
        name: "the owner's stories",
        level: 'content',
        setUp: ({ owner }) => publishStory(owner),
        isShown: createResponseCheck('stories', 'listAuthorStories', ({ owner }) => ({
            authorId: owner.id,
        })),
    },
    {
        name: 'the story tray',
        level: 'content',
        needsFollow: true,
        setUp: ({ owner }) => publishStory(owner),
        isShown: createResponseCheck('stories', 'listTrayStories'),
    },
    {
        name: "a story's viewers",
        level: 'profile',
        async setUp({ viewer, owner }) {
            await viewStory(owner, await publishStory(viewer, { id: `story-${viewer.id}` }));
        },
        isShown: createResponseCheck('stories', 'listStoryViewers', ({ viewer }) => ({
            storyId: `story-${viewer.id}`,
        })),
    },
    {
        name: 'the profile grid',
        level: 'content',
        isShown: createResponseCheck('posts', 'listMemberPosts', ({ owner }) => ({
            userId: owner.id,
            type: 'photo',
        })),
    },
    {
        name: 'a Saved folder',
        level: 'content',
        async setUp(scene) {
            scene.folderId = await createFolder(scene.viewer);
            await savePost(scene.viewer, scene.post, scene.folderId);
        },
        isShown: createResponseCheck('saved', 'listSavedPosts', ({ folderId }) => ({ folderId })),
    },
    {
        name: 'a post by id',
        level: 'content',
        isShown: createResponseCheck('posts', 'getPosts', ({ post }) => ({ postIds: [post.id] })),
    },
    {
        name: "a post's comments",
        level: 'content',
        setUp: ({ owner, post }) => addComment(owner, post, 'Thanks, all.'),
        isShown: createResponseCheck('comments', 'listComments', ({ post }) => ({
            postId: post.id,
        })),
    },
    {
        name: "the owner's following list",
        level: 'content',
        isShown: createAcceptanceCheck('follows', 'listConnections', ({ owner }) => ({
            userId: owner.id,
            kind: 'following',
        })),
    },
    {
        name: 'reporting a post',
        level: 'content',
        isShown: createAcceptanceCheck('moderation', 'submitReport', ({ post }) => ({
            targetType: 'post',
            targetId: post.id,
            reason: 'spam',
        })),
    },
];
