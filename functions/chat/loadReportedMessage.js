/** Returns what a report copies from a message, or null if the viewer cannot see it. */
import loadRecord from '../runtime/loadRecord.js';
import loadVisibleMessage from './messages/loadVisibleMessage.js';

export default async function loadReportedMessage(messageId, { viewer }) {
    const [message, attachment] = await Promise.all([
        loadVisibleMessage(messageId, viewer),
        loadRecord('messageAttachments', messageId),
    ]);
    if (!message) return null;
    const kind = message.kind === 'voice' ? 'audio' : 'image';
    const media = message.media && attachment ? [{ id: attachment.fileId, kind }] : [];
    return { userId: message.senderId, text: message.body, media };
}
