/**
 * Holds the pages before a chat's newest messages. Only the pages in or beside the viewport have a
 * listener, so a snapshot and the SDK's cache stay small however far back the member scrolls.
 */
import { createStore } from 'zustand';
import { isOlderThan } from './messageOrder.js';

/**
 * Joins the newest messages and the older `pages`. After a deletion, a page's limit reaches into
 * the next page, so each page is cut at the next one's cursor.
 */
export function joinPages(newestMessages, pages) {
    return [{ messages: newestMessages }, ...pages].flatMap(({ messages }, index) => {
        const nextPage = pages[index];
        return messages.filter((message) => !nextPage || !isOlderThan(message, nextPage.cursor));
    });
}

/** @param watchPage `(cursor, onPage)` starts a page's listener and returns its unsubscribe. */
export default function createMessagePager(watchPage) {
    // Each page is `{ cursor, messages, hasMore, isLoaded }`, and the newest comes first.
    const store = createStore(() => ({ pages: [] }));
    const unsubscribersByIndex = new Map();
    let visibleRange = { newestAt: Infinity, oldestAt: Infinity };

    const getPages = () => store.getState().pages;
    /** Returns -1 for a time among the newest messages. */
    const findPageIndex = (time) =>
        getPages().findLastIndex(({ cursor }) => cursor.createdAt > time);

    function savePage(index, result) {
        const savedPage = { ...getPages()[index], ...result, isLoaded: true };
        store.setState({
            pages: getPages().map((page, pageIndex) => (pageIndex === index ? savedPage : page)),
        });
        updateListeners();
    }

    function startListener(index) {
        if (unsubscribersByIndex.has(index)) return;
        const unsubscribe = watchPage(getPages()[index].cursor, (result) =>
            savePage(index, result),
        );
        unsubscribersByIndex.set(index, unsubscribe);
    }

    function stopListener(index) {
        unsubscribersByIndex.get(index)?.();
        unsubscribersByIndex.delete(index);
    }

    function updateListeners() {
        const firstIndex = findPageIndex(visibleRange.newestAt) - 1;
        const lastIndex = findPageIndex(visibleRange.oldestAt) + 1;
        getPages().forEach(({ isLoaded }, index) => {
            if (!isLoaded || (index >= firstIndex && index <= lastIndex)) startListener(index);
            else stopListener(index);
        });
    }

    return {
        store,

        /** Loads the page after the message `cursor`. */
        addPage(cursor) {
            const page = { cursor, messages: [], hasMore: true, isLoaded: false };
            store.setState({ pages: [...getPages(), page] });
            updateListeners();
        },

        /** @param range The `newestAt` and `oldestAt` times of the messages in the viewport. */
        setVisibleRange(range) {
            visibleRange = range;
            updateListeners();
        },

        stopListeners() {
            [...unsubscribersByIndex.keys()].forEach(stopListener);
        },
    };
}
