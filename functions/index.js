/** Production entry. Pass your mediaStore, notifier, mailer and sms adapters here. */
import createFunctions from './createFunctions.js';

export const { api, triggers, sweeper } = createFunctions({});
