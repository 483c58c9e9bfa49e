/** The paged query of the member's friends and matches, narrowed by `text` if it is not empty. */
import callAction from '../firebase/callAction.js';

export default function getContactsQuery(text) {
    return {
        queryKey: ['contacts', text],
        fetchPage: (cursor) => callAction('chat', 'listContacts', { text, cursor }),
        meta: { persist: text === '' },
    };
}
