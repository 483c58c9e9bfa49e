/** Outbox operations in chats. */
import callAction from '../firebase/callAction.js';
import sendPresence from './sendPresence.js';
import sendQueuedMessage from './sendQueuedMessage.js';

function createActionSender(action) {
    return ({ payload }) => callAction('chat', action, payload);
}

function sendReaction({ payload, receiptId, sequence }) {
    return callAction('chat', 'setReaction', { ...payload, entry: { receiptId, sequence } });
}

export default {
    message: {
        send: sendQueuedMessage,
        failureTitle: "Your message wasn't sent.",
        refusalMessage: "You can't send messages in this chat right now.",
    },
    reaction: {
        send: sendReaction,
        failureTitle: "Your reaction wasn't saved.",
    },
    unsend: {
        send: createActionSender('unsendMessage'),
        failureTitle: "Your message wasn't unsent.",
    },
    closeViewOnce: { send: createActionSender('closeViewOnce') },
    presence: { send: sendPresence },
};
