/** Creates a queued message, after its direct chat and its attachment. Every step is idempotent. */
import { TEXT_ONLY_MESSAGE } from '../../functions/domain/chat.js';
import UserError from '../../functions/domain/UserError.js';
import callAction from '../firebase/callAction.js';
import createRecord from '../firebase/createRecord.js';
import outboxStore from '../outbox/outboxStore.js';
import { openDirectChat } from './conversationActions.js';
import waitForEarlierMessages from './waitForEarlierMessages.js';

export default async function sendQueuedMessage(entry) {
    const { id: messageId, userId, payload, mediaIds } = entry;
    const { message, upload, recipientId } = payload;

    if (recipientId) {
        const { isTextOnly } = await openDirectChat(recipientId);
        if (isTextOnly && message.kind === 'reel_share') throw new UserError(TEXT_ONLY_MESSAGE);
    }

    const [id, thumbnailId] = mediaIds;
    const media = upload
        ? await callAction('chat', 'attachToMessage', {
              conversationId: message.conversationId,
              messageId,
              upload: { ...upload, id, thumbnailId },
          })
        : null;

    await waitForEarlierMessages(outboxStore, entry);
    await createRecord(`messages/${messageId}`, { ...message, media, senderId: userId }, entry);
}
