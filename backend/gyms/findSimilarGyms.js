/** Resolves with the gyms within 300 m that `{ name, address, lat, lng }` may duplicate. */
import callAction from '../firebase/callAction.js';

export default async function findSimilarGyms({ name, address, lat, lng }) {
    const { items } = await callAction('gyms', 'findSimilarGyms', { name, address, lat, lng });
    return items;
}
