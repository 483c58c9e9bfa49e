/** Turns dating on or off. */
import queryClient from '../cache/queryClient.js';
import callAction from '../firebase/callAction.js';
import { CARDS_QUERY_KEY } from './getCardsQuery.js';

export default async function setDatingEnabled(enabled) {
    await callAction('dating', 'setDatingEnabled', { enabled });
    queryClient.resetQueries({ queryKey: CARDS_QUERY_KEY });
}
