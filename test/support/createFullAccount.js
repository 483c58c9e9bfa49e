/** Creates a member who has used every feature, and the members and gym they used it with. */
import { adminDb, readDocument, waitForDocument } from './admin.js';
import {
    createGroup,
    openDirectChat,
    readChat,
    sendPhoto,
    sendReaction,
    sendText,
    sendVoiceNote,
} from './chat.js';
import { enableDating, getMatchPath, listCards, swipeCard } from './dating.js';
import {
    checkIn,
    createGym,
    saveTrainerProfile,
    sharePosition,
    startCollaboration,
} from './gyms.js';
import { uploadImage } from './media.js';
import { createMember, createUniqueName, followMember, makeFriends } from './members.js';
import { decideCase, reportTarget } from './moderation.js';
import { addComment, likePost, publishPost } from './posts.js';
import { publishReel, publishStory, viewStory } from './reelsAndStories.js';
import { createFolder, savePost } from './saved.js';
import { blockMember } from './social.js';
import { startChallenge } from './streaks.js';

async function reactToPosts(member, { post, story }, commentText) {
    await Promise.all([
        likePost(member, post),
        addComment(member, post, commentText),
        savePost(member, post, await createFolder(member)),
        viewStory(member, story),
    ]);
}

async function publishContent(author, fields) {
    return { post: await publishPost(author, fields), story: await publishStory(author) };
}

async function addPosts({ member, friend, gym }) {
    await startChallenge(member);
    const [own, friends] = await Promise.all([
        publishContent(member, {
            caption: 'Own caption',
            category: 'legs',
            gymId: gym.id,
            taggedUserIds: [friend.id],
        }),
        publishContent(friend, {
            gymId: gym.id,
            taggedUserIds: [member.id],
            collaboratorIds: [gym.id],
        }),
        publishPost(gym, { collaboratorIds: [member.id] }),
        uploadImage(member),
    ]);
    await Promise.all([
        publishReel(member),
        reactToPosts(member, friends, 'Own comment'),
        reactToPosts(friend, own, 'Text of the friend'),
    ]);
    return { post: own.post, friendPost: friends.post };
}

async function addChats({ member, friend, third }) {
    const directId = await openDirectChat(member, friend);
    await sendText(friend, directId, 'Text of the friend');
    await Promise.all([sendPhoto(member, directId), sendVoiceNote(member, directId)]);
    await Promise.all([readChat(member, directId), readChat(friend, directId)]);

    const groupId = await createGroup(friend, [third]);
    await friend.call('chat', 'addGroupMembers', {
        conversationId: groupId,
        memberIds: [member.id],
    });
    const { messageId } = await sendPhoto(friend, groupId, { viewOnce: true });
    await member.call('chat', 'openViewOnce', { messageId, requestId: 'first' });
    await sendReaction(member, { messageId, emoji: '💪' });
    await sendText(member, groupId, 'Own message');
    await readChat(member, groupId);
    return { groupId };
}

async function likeCard(dater, name) {
    const card = (await listCards(dater)).find((candidate) => candidate.name === name);
    await swipeCard(dater, card);
    return card;
}

/** The member matches the friend, and likes, reports and blocks the stranger's card. */
async function addDating({ member, friend, stranger, gym: { position } }) {
    const [memberDater, friendDater] = await Promise.all(
        [member, friend, stranger].map((account) => enableDating(account, { position })),
    );
    await likeCard(memberDater, 'Friend');
    await likeCard(friendDater, 'Member');
    const { conversationId } = await readDocument(getMatchPath(member, friend));
    await sendText(member, conversationId, 'Own match message');

    const card = await likeCard(memberDater, 'Stranger');
    await reportTarget(member, 'datingCard', card.id);
    await member.call('dating', 'blockCard', { token: card.id });
}

async function addGymLinks(member, gym) {
    await sharePosition(member, gym.position);
    await saveTrainerProfile(member, { gyms: [gym] });
    await Promise.all([
        checkIn(member, gym),
        startCollaboration(gym, member),
        followMember(member, gym),
    ]);
}

async function addReports({ member, friend, moderator }, post) {
    await reportTarget(friend, 'post', post.id);
    const commentId = await addComment(member, post, 'Removed comment');
    await decideCase(moderator, await reportTarget(friend, 'comment', commentId), 'remove');
}

export default async function createFullAccount() {
    const gym = await createGym();
    const [member, friend, third, stranger, moderator] = await Promise.all([
        createMember({ name: 'Member', hasPhoto: true, homeGymId: gym.id }),
        createMember({ name: 'Friend', homeGymId: gym.id }),
        createMember({ name: 'Third' }),
        createMember({ name: 'Stranger' }),
        createMember({ type: 'moderator' }),
    ]);
    const accounts = { member, friend, third, stranger, moderator, gym };

    await makeFriends(member, friend);
    await makeFriends(friend, third);
    await addGymLinks(member, gym);
    await addGymLinks(friend, gym);
    await gym.call('gyms', 'removeTrainer', { userId: member.id });
    await member.call('accounts', 'addPushToken', { token: createUniqueName('push-token') });
    await adminDb.collection('writeReceipts').add({ userId: member.id, sequence: 1 });
    const [posts, chats] = await Promise.all([
        addPosts(accounts),
        addChats(accounts),
        addDating(accounts),
    ]);
    await addReports(accounts, posts.post);
    await blockMember(third, member);
    await waitForDocument(
        `conversations/${chats.groupId}`,
        ({ blockedPairIds }) => blockedPairIds.length === 1,
    );
    await waitForDocument(
        `posts/${posts.friendPost.id}`,
        ({ likeCount, commentCount }) => likeCount + commentCount === 2,
    );
    return { ...accounts, ...posts, ...chats };
}
