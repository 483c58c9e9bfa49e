/** Changes the community in bursts, so that conflicting events about one document are pending. */
import { DIRECT_CHAT_ID, GROUP_ID } from './createCommunity.js';
import {
    addComment,
    likePost,
    matchMembers,
    renameMember,
    requestFollow,
    sendMessage,
    setPresence,
    submitPost,
    unblockAll,
} from './memberRequests.js';

async function toggleLikesAndFollows(server) {
    await likePost(server, 'ben', 'squat');
    await server.deleteDocument('likes/squat_ben');
    await likePost(server, 'ben', 'squat');
    await likePost(server, 'dan', 'squat');
    await server.deleteDocument('likes/squat_dan');
    await addComment(server, 'dan', 'squat', 'Typo');
    await server.deleteDocument('comments/squat-dan');
    await server.deleteDocument('follows/ben_ana');
    await requestFollow(server, 'ben', 'ana');
    await requestFollow(server, 'dan', 'ana');
    await server.deleteDocument('follows/dan_ana');
}

async function toggleSettings(server) {
    await server.updateDocument('profiles/dan', { isPrivate: false });
    await server.updateDocument('profiles/ana', { isPrivate: true });
    await server.updateDocument('profiles/ana', { isPrivate: false });
    await server.updateDocument('users/ana', { discoverable: false, timeZone: 'Asia/Tokyo' });
    await server.updateDocument('users/ana', { discoverable: true, timeZone: 'Europe/Oslo' });
    for (const userId of ['ana', 'gym']) {
        await renameMember(server, userId, `First ${userId}`);
        await renameMember(server, userId, `Second ${userId}`);
    }
    await server.setDocument('saveFolders/legs', { userId: 'ana', name: 'x'.repeat(50) });
    await server.updateDocument('saveFolders/legs', { name: 'Legs' });
}

async function deleteContent(server) {
    await likePost(server, 'cleo', 'bench');
    await server.deleteDocument('posts/bench');
    await server.deleteDocument('saveFolders/push');
    await sendMessage(server, 'ben', GROUP_ID, 'mistake');
    await server.callAction('ben', 'chat', 'unsendMessage', { messageId: 'mistake' });
    await server.callAction('cleo', 'chat', 'unsendMessage', { messageId: 'selfie' });
    await sendMessage(server, 'ben', GROUP_ID, 'correction');
}

async function blockMembers(server) {
    await server.callAction('ana', 'blocks', 'blockMember', { userId: 'cleo' });
    await server.callAction('ben', 'blocks', 'blockMember', { userId: 'dan' });
    await server.callAction('ben', 'blocks', 'blockMember', { userId: 'gym' });
}

async function reconnectAfterUnblock(server) {
    await unblockAll(server, 'ben');
    await matchMembers(server, ['ben', 'dan']);
    await server.callAction('ben', 'gyms', 'proposeCollaboration', { userId: 'gym' });
    await submitPost(server, 'ben', 'reunion', { gymId: 'gym', taggedUserIds: ['dan'] });
}

async function leaveVanishChat(server) {
    await server.callAction('ana', 'chat', 'setVanishMode', {
        conversationId: DIRECT_CHAT_ID,
        vanish: true,
    });
    await sendMessage(server, 'ana', DIRECT_CHAT_ID, 'vanished', { vanish: true });
    await setPresence(server, 'ben', DIRECT_CHAT_ID, false);
    await setPresence(server, 'ana', DIRECT_CHAT_ID, false);
}

async function returnToVanishChat(server) {
    await setPresence(server, 'ana', DIRECT_CHAT_ID, true);
    await sendMessage(server, 'ana', DIRECT_CHAT_ID, 'on-screen', { vanish: true });
    await setPresence(server, 'ben', DIRECT_CHAT_ID, false);
}

const BURSTS = [
    toggleLikesAndFollows,
    toggleSettings,
    deleteContent,
    blockMembers,
    reconnectAfterUnblock,
    leaveVanishChat,
    returnToVanishChat,
];

export default async function changeCommunity(server) {
    for (const runBurst of BURSTS) {
        await runBurst(server);
        await server.runTriggers();
    }
}
