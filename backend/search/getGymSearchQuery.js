/** The paged query of the gyms that match `text`. */
import callAction from '../firebase/callAction.js';

export default function getGymSearchQuery(text) {
    return {
        queryKey: ['search', 'gyms', text],
        fetchPage: (cursor) => callAction('search', 'searchGyms', { text, cursor }),
        // The unfiltered list is kept, so that a gym can be tagged offline.
        meta: { persist: text === '' },
    };
}
