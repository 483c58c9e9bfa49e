/** Tells the owner of an inbox entry about a new message. */
import { describeMessage, getSenderName, toMessagePreview } from '../../domain/messageText.js';
import sendPush from '../../notifications/sendPush.js';

export default function sendMessagePush(message, inboxEntry, context) {
    const senderName = getSenderName(message.senderId, inboxEntry);
    const description = describeMessage(toMessagePreview(message), inboxEntry);
    const isGroup = inboxEntry.kind === 'group';
    const payload = {
        kind: 'message',
        title: isGroup ? inboxEntry.name : senderName,
        body: isGroup ? `${senderName}: ${description}` : description,
        path: `/chat/${inboxEntry.conversationId}`,
    };
    return sendPush(inboxEntry.userId, payload, context);
}
