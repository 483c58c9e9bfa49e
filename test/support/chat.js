/** Opens chats and sends messages as the app does. */
import { randomUUID } from 'node:crypto';
import { doc, serverTimestamp, setDoc } from 'firebase/firestore';
import generateRecording from '../../dev/seed/generateRecording.js';
import { buildMessage } from '../../functions/domain/chat.js';
import { FORMAT_VERSION, joinIds, toRecord } from '../../functions/domain/records.js';
import { WAVEFORM_BAR_COUNT } from '../../functions/domain/waveform.js';
import { adminDb, waitForDocument } from './admin.js';
import buildOutboxEntry from './buildOutboxEntry.js';
import { uploadImage, uploadMedia } from './media.js';
import { createDocument, createMember, makeFriends } from './members.js';

export function getInboxEntryPath(member, conversationId) {
    return `inboxEntries/${joinIds(conversationId, member.id)}`;
}

/** Resolves with the conversation's id. */
export async function openDirectChat(member, other) {
    return (await member.call('chat', 'openDirectChat', { userId: other.id })).conversationId;
}

/** Creates two friends and their direct chat. Resolves with { ana, ben, conversationId }. */
export async function createFriendsChat() {
    const [ana, ben] = await Promise.all([
        createMember({ name: 'Ana' }),
        createMember({ name: 'Ben' }),
    ]);
    await makeFriends(ana, ben);
    return { ana, ben, conversationId: await openDirectChat(ana, ben) };
}

/** Resolves with the conversation's id. `others` must be the owner's friends or matches. */
export async function createGroup(owner, others, name = 'Leg day') {
    const input = { conversationId: randomUUID(), name, memberIds: others.map(({ id }) => id) };
    return (await owner.call('chat', 'createGroup', input)).conversationId;
}

/** Creates Ana's group with two of her friends. Resolves with { ana, ben, cho, conversationId }. */
export async function createFriendsGroup() {
    const [ana, ben, cho] = await Promise.all(
        ['Ana', 'Ben', 'Cho'].map((name) => createMember({ name })),
    );
    await Promise.all([makeFriends(ana, ben), makeFriends(ana, cho)]);
    return { ana, ben, cho, conversationId: await createGroup(ana, [ben, cho]) };
}

/** Resolves with the message's id. */
export async function sendMessage(member, conversationId, { id = randomUUID(), ...fields }) {
    await createDocument(
        member,
        `messages/${id}`,
        buildMessage({ conversationId, senderId: member.id, ...fields }),
    );
    return id;
}

export function sendText(member, conversationId, body) {
    return sendMessage(member, conversationId, { body });
}

/** Resolves with { messageId, upload, media }. */
export async function sendUpload(member, conversationId, { upload, ...fields }) {
    const messageId = randomUUID();
    const media = await member.call('chat', 'attachToMessage', {
        conversationId,
        messageId,
        upload,
    });
    // Under Jest a response's arrays come from another realm, and the Firestore SDK rejects those.
    const mediaCopy = JSON.parse(JSON.stringify(media));
    await sendMessage(member, conversationId, { id: messageId, media: mediaCopy, ...fields });
    return { messageId, upload, media };
}

export async function sendPhoto(member, conversationId, fields = {}) {
    const upload = { type: fields.viewOnce ? 'viewOnce' : 'photo', ...(await uploadImage(member)) };
    return sendUpload(member, conversationId, { kind: 'media', upload, ...fields });
}

export async function sendVoiceNote(member, conversationId, { durationSec = 2, bytes } = {}) {
    const recording = bytes ?? (await generateRecording(durationSec));
    const id = await uploadMedia(member, recording, { kind: 'audio', contentType: 'audio/webm' });
    const upload = { type: 'voice', id, waveform: Array(WAVEFORM_BAR_COUNT).fill(50) };
    return sendUpload(member, conversationId, { kind: 'voice', upload });
}

/** Resolves with the stored messages, oldest first. */
export async function listMessages(conversationId) {
    const query = adminDb.collection('messages').where('conversationId', '==', conversationId);
    return (await query.orderBy('createdAt', 'desc').get()).docs.map(toRecord).reverse();
}

/** Writes the member's presence as having read every message so far. */
export async function readChat(member, conversationId, { isPresent = false } = {}) {
    const messages = await listMessages(conversationId);
    await setDoc(doc(member.db, `presences/${joinIds(conversationId, member.id)}`), {
        v: FORMAT_VERSION,
        conversationId,
        userId: member.id,
        isPresent,
        heartbeatAt: serverTimestamp(),
        readAt: messages.at(-1)?.createdAt ?? 0,
    });
}

export function waitForUnreadCount(member, conversationId, expectedCount) {
    return waitForDocument(
        getInboxEntryPath(member, conversationId),
        ({ unreadCount }) => unreadCount === expectedCount,
    );
}

/** Builds "Message 1" to "Message <count>", one a second until now, for createDocuments. */
export function buildMessageHistory(conversationId, senders, count) {
    const startedAt = Date.now() - count * 1000;
    return Array.from({ length: count }, (_, index) => ({
        path: `messages/${randomUUID()}`,
        createdAt: startedAt + index * 1000,
        ...buildMessage({
            conversationId,
            senderId: senders[index % senders.length].id,
            body: `Message ${index + 1}`,
        }),
    }));
}

export function sendReaction(member, { messageId, emoji, entry = buildOutboxEntry(member) }) {
    return member.call('chat', 'setReaction', { messageId, emoji, entry });
}
