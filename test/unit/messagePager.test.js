import createMessagePager, { joinPages } from '../../backend/chat/createMessagePager.js';
import { toMessage } from '../../backend/chat/messageOrder.js';

const buildMessage = (createdAt, id = `${createdAt}`) => toMessage({ id, createdAt });
const listIds = (messages) => messages.map(({ id }) => id);

describe('createMessagePager', () => {
    /** Loads a page before each of the times 500, 400, 300, 200 and 100. */
    function createLoadedPager() {
        const listenersByTime = new Map();
        const pager = createMessagePager(({ createdAt }, onPage) => {
            listenersByTime.set(createdAt, onPage);
            return () => listenersByTime.delete(createdAt);
        });
        for (const time of [500, 400, 300, 200, 100]) {
            pager.addPage(buildMessage(time));
            listenersByTime.get(time)({ messages: [buildMessage(time - 50)], hasMore: true });
        }
        const listLiveTimes = () => [...listenersByTime.keys()].sort();
        const listMessageIds = () => listIds(joinPages([], pager.store.getState().pages));
        return { pager, listenersByTime, listLiveTimes, listMessageIds };
    }

    test('listens only to the visible page and the page on each side', () => {
        const { pager, listLiveTimes } = createLoadedPager();
        pager.setVisibleRange({ oldestAt: 240, newestAt: 260 });
        expect(listLiveTimes()).toEqual([200, 300, 400]);
    });

    test('keeps the messages of the pages that have no listener', () => {
        expect(createLoadedPager().listMessageIds()).toEqual(['450', '350', '250', '150', '50']);
    });

    test('refreshes a page when the viewport returns to it', () => {
        const { pager, listenersByTime, listMessageIds } = createLoadedPager();
        pager.setVisibleRange({ oldestAt: 40, newestAt: 60 });
        listenersByTime.get(200)({ messages: [], hasMore: true });
        expect(listMessageIds()).toEqual(['450', '350', '250', '50']);
    });

    test('leaves no listener after stopListeners', () => {
        const { pager, listLiveTimes } = createLoadedPager();
        pager.addPage(buildMessage(10));
        pager.stopListeners();
        expect(listLiveTimes()).toEqual([]);
    });
});

describe('joinPages', () => {
    test.each([
        ['different times', [buildMessage(3, 'a'), buildMessage(2, 'b'), buildMessage(1, 'c')]],
        [
            'one millisecond',
            [buildMessage(1.003, 'a'), buildMessage(1.002, 'b'), buildMessage(1.001, 'c')],
        ],
        ['one time', [buildMessage(1, 'c'), buildMessage(1, 'b'), buildMessage(1, 'a')]],
    ])('lists overlapping pages with %s once and in order', (_, messages) => {
        const pages = [{ cursor: messages[0], messages: messages.slice(1) }];
        expect(joinPages(messages.slice(0, 2), pages)).toEqual(messages);
    });
});
