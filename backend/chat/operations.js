/** Outbox operations in chats. */
import callAction from '../firebase/callAction.js';
import sendPresence from './sendPresence.js';
import sendQueuedMessage from './sendQueuedMessage.js';

function createActionSender(action) {
    return ({ payload }) => callAction('chat', action, payload);
}

export default {
    message: {
        send: sendQueuedMessage,
        failureTitle: "Your message wasn't sent.",
        refusalMessage: "You can't send messages in this chat right now.",
    },
    reaction: {
        send: createActionSender('setReaction'),
        failureTitle: "Your reaction wasn't saved.",
    },
    unsend: {
        send: createActionSender('unsendMessage'),
        failureTitle: "Your message wasn't unsent.",
    },
    closeViewOnce: { send: createActionSender('closeViewOnce') },
    presence: { send: sendPresence },
};
