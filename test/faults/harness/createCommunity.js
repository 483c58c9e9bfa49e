/** Fills a test server with a few members who use every feature. */
import { getDirectConversationId } from '../../../functions/domain/chat.js';
import {
    addComment,
    createMember,
    enableDating,
    likePost,
    matchMembers,
    POSITION,
    requestFollow,
    savePost,
    sendMessage,
    sendPhoto,
    setPresence,
    submitPost,
} from './memberRequests.js';

export const DIRECT_CHAT_ID = getDirectConversationId('ana', 'ben');
export const GROUP_ID = '00000000-0000-4000-8000-000000000001';

async function createAccounts(server) {
    const gym = { name: 'gym', address: '1 Test Street', ...POSITION };
    await createMember(server, 'gym', { type: 'gym', gym });
    for (const userId of ['ana', 'ben', 'cleo', 'dan', 'moderator']) {
        await createMember(server, userId, { homeGymId: 'gym' });
    }
    await server.updateDocument('users/moderator', { type: 'moderator' });
    await server.updateDocument('users/ana', { discoverable: true });
    await server.updateDocument('profiles/dan', { isPrivate: true });
    for (const friendId of ['ben', 'cleo']) {
        await requestFollow(server, 'ana', friendId);
        await requestFollow(server, friendId, 'ana');
    }
    await requestFollow(server, 'cleo', 'dan');
}

async function createPosts(server) {
    await server.callAction('gym', 'gyms', 'proposeCollaboration', { userId: 'ana' });
    await server.callAction('ana', 'gyms', 'acceptCollaboration', { userId: 'gym' });
    const tags = { category: 'legs', gymId: 'gym', taggedUserIds: ['ben', 'cleo'] };
    await submitPost(server, 'ana', 'squat', { ...tags, collaboratorIds: ['gym'] });
    await submitPost(server, 'ben', 'bench', { category: 'push', taggedUserIds: ['ana'] });
    await submitPost(server, 'dan', 'row', { category: 'pull' });
    await submitPost(server, 'ana', 'story', { type: 'story' });
}

async function reactToPosts(server) {
    await likePost(server, 'ana', 'bench');
    await likePost(server, 'cleo', 'squat');
    await addComment(server, 'ana', 'bench', 'Strong');
    await addComment(server, 'ben', 'squat', 'Deep');
    await server.setDocument('storyViews/story_ben', { postId: 'story', userId: 'ben' });
    await server.setDocument('saveFolders/push', { userId: 'ana', name: 'Push' });
    await savePost(server, 'ana', 'bench', 'push');
    const report = { targetType: 'post', targetId: 'bench', reason: 'spam' };
    await server.callAction('cleo', 'moderation', 'submitReport', report);
}

async function createChats(server) {
    await server.callAction('ana', 'chat', 'openDirectChat', { userId: 'ben' });
    const group = { conversationId: GROUP_ID, name: 'Crew', memberIds: ['ben', 'cleo'] };
    await server.callAction('ana', 'chat', 'createGroup', group);
    await sendMessage(server, 'ana', DIRECT_CHAT_ID, 'hello');
    await setPresence(server, 'ben', DIRECT_CHAT_ID, true);
    await sendPhoto(server, 'ben', DIRECT_CHAT_ID, 'secret', 'viewOnce');
    await sendPhoto(server, 'cleo', GROUP_ID, 'selfie');
}

async function meetMembers(server) {
    await server.callAction('ana', 'gyms', 'checkIn', { gymId: 'gym', position: POSITION });
    for (const userId of ['ana', 'ben', 'cleo', 'dan']) await enableDating(server, userId);
    await matchMembers(server, ['ana', 'cleo']);
}

export default async function createCommunity(server) {
    for (const runStep of [createAccounts, createPosts, reactToPosts, createChats, meetMembers]) {
        await runStep(server);
        await server.runTriggers();
    }
}
