/** Updates the item with `id` in every cached list. Return null from `update` to remove it. */
import updateCachedLists from './updateCachedLists.js';

export function updateCachedItems(isMatch, update) {
    const predicate = ({ state }) => state.data?.pages?.some((page) => page.items.some(isMatch));
    updateCachedLists({ predicate }, (items) =>
        items.map((item) => (isMatch(item) ? update(item) : item)).filter(Boolean),
    );
}

export default function updateCachedItem(id, update) {
    updateCachedItems((item) => item.id === id, update);
}
