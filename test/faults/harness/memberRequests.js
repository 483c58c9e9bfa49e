/** The requests that the app makes, sent to a test server. Ids are chosen by the test. */
import { FieldValue } from 'firebase-admin/firestore';
import buildPendingPost from '../../../dev/seed/buildPendingPost.js';
import { buildMessage } from '../../../functions/domain/chat.js';
import { joinIds } from '../../../functions/domain/records.js';
import { auth } from '../../../functions/runtime/firebase.js';

export const POSITION = { lat: 51.5, lng: -0.12 };

export function uploadPhoto({ mediaStore }, ownerId, name) {
    const metadata = { ownerId, kind: 'image', contentType: 'image/webp' };
    const { id } = mediaStore.addFile(`${name}-photo`, Buffer.from(name), metadata);
    const thumbnail = mediaStore.addFile(`${name}-thumbnail`, Buffer.from(name), metadata);
    return { id, thumbnailId: thumbnail.id, width: 1080, height: 1350 };
}

export async function registerAccount(server, userId) {
    await auth.createUser({ uid: userId, email: `${userId}@example.com` });
    const registration = { birthDate: '1995-04-12', acceptsRules: true, utcOffsetMin: 0 };
    await server.callAction(userId, 'accounts', 'registerUser', registration);
}

export async function createMember(server, userId, fields) {
    await registerAccount(server, userId);
    const profile = { handle: userId, name: userId, type: 'member', ...fields };
    await server.callAction(userId, 'accounts', 'createProfile', profile);
}

export function renameMember(server, userId, name) {
    const profile = { handle: userId, name, bio: '', homeGymId: null };
    return server.callAction(userId, 'accounts', 'updateProfile', profile);
}

export function requestFollow(server, followerId, targetId) {
    const follow = { followerId, targetId, status: 'requested' };
    return server.setDocument(`follows/${joinIds(followerId, targetId)}`, follow);
}

export function submitPost(server, authorId, postId, fields) {
    const media = fields?.media ?? [{ ...uploadPhoto(server, authorId, postId), kind: 'image' }];
    const post = buildPendingPost(
        { id: authorId },
        { media, tappedAt: server.getTime(), ...fields },
    );
    return server.setDocument(`posts/${postId}`, post);
}

export function likePost(server, userId, postId) {
    return server.setDocument(`likes/${joinIds(postId, userId)}`, { postId, userId });
}

export function addComment(server, userId, postId, text) {
    return server.setDocument(`comments/${postId}-${userId}`, { postId, userId, text });
}

export function savePost(server, userId, postId, folderId) {
    return server.setDocument(`savedItems/${joinIds(postId, userId)}`, {
        userId,
        postId,
        folderId,
    });
}

/** The message's id is also its text. */
export function sendMessage(server, senderId, conversationId, id, fields) {
    const createdAt = FieldValue.serverTimestamp();
    const message = buildMessage({ conversationId, senderId, body: id, createdAt, ...fields });
    return server.setDocument(`messages/${id}`, message);
}

export async function sendPhoto(server, senderId, conversationId, messageId, type = 'photo') {
    const upload = { ...uploadPhoto(server, senderId, messageId), type };
    const media = await server.callAction(senderId, 'chat', 'attachToMessage', {
        conversationId,
        messageId,
        upload,
    });
    const fields = { kind: 'media', body: '', media, viewOnce: type === 'viewOnce' };
    await sendMessage(server, senderId, conversationId, messageId, fields);
}

/** Marks every message so far as read. */
export function setPresence(server, userId, conversationId, isPresent) {
    const times = { heartbeatAt: new Date(server.getTime()), readAt: Date.now() };
    const presence = { conversationId, userId, isPresent, ...times };
    return server.setDocument(`presences/${joinIds(conversationId, userId)}`, presence);
}

export async function enableDating(server, userId) {
    await server.callAction(userId, 'dating', 'saveDatingProfile', {
        enabled: true,
        photos: [uploadPhoto(server, userId, `${userId}-card`)],
        bio: '',
        gender: 'nonBinary',
        interestedIn: ['nonBinary'],
        intent: 'both',
        minAge: 18,
        maxAge: 99,
        maxKm: 1,
        isHiddenFromGym: false,
    });
    await server.callAction(userId, 'dating', 'listCards', { position: POSITION });
}

export async function findCardToken(server, userId, name) {
    const { items } = await server.callAction(userId, 'dating', 'listCards', {
        position: POSITION,
    });
    return items.find((card) => card.name === name).id;
}

export async function matchMembers(server, userIds) {
    for (const [userId, otherId] of [userIds, userIds.toReversed()]) {
        const token = await findCardToken(server, userId, otherId);
        await server.callAction(userId, 'dating', 'swipeCard', { token, action: 'like' });
    }
}

export async function unblockAll(server, userId) {
    const { items } = await server.callAction(userId, 'blocks', 'listBlockedMembers');
    for (const { id } of items)
        await server.callAction(userId, 'blocks', 'unblockMember', { rowId: id });
}
