/**
 * Queued writes in a chat. A destination is a conversation, or the result of getDirectDestination
 * for a direct chat that may not exist yet.
 */
import { buildMessage, getDirectConversationId } from '../../functions/domain/chat.js';
import { messageBodySchema } from '../../functions/domain/chatSchemas.js';
import parseInput from '../../functions/domain/parseInput.js';
import enqueueWrite from '../outbox/enqueueWrite.js';

export function getDirectDestination(userId, recipientId) {
    return { id: getDirectConversationId(userId, recipientId), recipientId };
}

export async function enqueueMessage(destination, { body = '', upload, files, ...fields }) {
    const { id: conversationId, vanish = false, recipientId } = destination;
    const message = buildMessage({
        ...fields,
        conversationId,
        vanish,
        body: parseInput(messageBodySchema, body),
    });
    await enqueueWrite({
        type: 'message',
        // waitForEarlierMessages orders the two lanes.
        lane: `${files ? 'messageUploads' : 'messages'}:${conversationId}`,
        payload: { message, upload, recipientId },
        files,
    });
}

/** @param photo The result of preparePhoto. */
export function enqueuePhoto(destination, { uri, thumbnailUri, width, height }, fields) {
    return enqueueMessage(destination, {
        ...fields,
        kind: 'media',
        upload: { type: fields.viewOnce ? 'viewOnce' : 'photo', width, height },
        files: [uri, thumbnailUri].map((fileUri) => ({ uri: fileUri, kind: 'image' })),
    });
}

export function enqueueVoiceNote(destination, { uri, durationSec, waveform }, fields) {
    return enqueueMessage(destination, {
        ...fields,
        kind: 'voice',
        upload: { type: 'voice', durationSec, waveform },
        files: [{ uri, kind: 'audio' }],
    });
}

export function setReaction(messageId, emoji) {
    return enqueueWrite({ type: 'reaction', id: messageId, payload: { messageId, emoji } });
}

export function unsendMessage(messageId) {
    return enqueueWrite({ type: 'unsend', id: messageId, payload: { messageId } });
}

export function setPresence(conversationId, { isPresent, readAt }) {
    return enqueueWrite({ type: 'presence', id: conversationId, payload: { isPresent, readAt } });
}
