/** The paged query behind Swipe. It also moves the member's own card to `position`. */
import { MINUTE_MS } from '../../functions/domain/time.js';
import callAction from '../firebase/callAction.js';

export const CARDS_QUERY_KEY = ['datingCards'];

export default function getCardsQuery(position) {
    return {
        queryKey: [...CARDS_QUERY_KEY, position],
        fetchPage: (cursor) => callAction('dating', 'listCards', { position, cursor }),
        // A member can withdraw their card at any time, so cards are never stored on the phone.
        staleTime: MINUTE_MS,
        gcTime: MINUTE_MS,
        meta: { persist: false },
    };
}
