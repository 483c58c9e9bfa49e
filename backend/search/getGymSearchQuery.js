/** The query of the gyms that match `text`. */
import callAction from '../firebase/callAction.js';

export default function getGymSearchQuery(text) {
    return {
        queryKey: ['search', 'gyms', text],
        fetchPage: () => callAction('search', 'searchGyms', { text }),
        // The unfiltered list is kept, so that a gym can be tagged offline.
        meta: { persist: text === '' },
    };
}
