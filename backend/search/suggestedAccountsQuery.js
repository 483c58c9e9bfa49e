/** The query of accounts to follow. */
import callAction from '../firebase/callAction.js';

export default {
    queryKey: ['suggestedAccounts'],
    fetchPage: () => callAction('search', 'suggestAccounts'),
};
