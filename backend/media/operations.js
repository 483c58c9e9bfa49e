/** Outbox operations on uploaded files. */
import callAction from '../firebase/callAction.js';

export default {
    discardUploads: { send: ({ payload }) => callAction('media', 'discardUploads', payload) },
};
