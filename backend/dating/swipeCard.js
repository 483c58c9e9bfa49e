/** Likes or passes a card. Swiping one that was withdrawn after it was loaded does nothing. */
import callAction from '../firebase/callAction.js';

export default async function swipeCard(token, action) {
    try {
        await callAction('dating', 'swipeCard', { token, action });
    } catch (error) {
        if (error.code !== 'not-found') throw error;
    }
}
