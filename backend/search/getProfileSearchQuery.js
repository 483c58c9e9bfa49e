/** The paged query of the accounts that match `text`, optionally of one account type. */
import callAction from '../firebase/callAction.js';

export default function getProfileSearchQuery(text, type = null) {
    return {
        queryKey: ['search', 'profiles', type, text],
        fetchPage: (cursor) => callAction('search', 'searchProfiles', { text, type, cursor }),
        meta: { persist: false },
    };
}
