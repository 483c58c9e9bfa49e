import { createStore } from 'zustand';
import waitForEarlierMessages, {
    UPLOAD_WAIT_TIMEOUT_MS,
} from '../../backend/chat/waitForEarlierMessages.js';
import subscribeWithBackoff from '../../backend/firebase/subscribeWithBackoff.js';
import { listUndeliveredEntries } from '../../frontend/helper/chat/queuedMessages.js';

function buildEntry(
    id,
    sequence,
    { lane = 'messages', state = 'pending', conversationId = 'chat' } = {},
) {
    return { id, sequence, lane, state, type: 'message', payload: { message: { conversationId } } };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('subscribeWithBackoff', () => {
    function startListener() {
        const subscribe = jest.fn(() => jest.fn());
        const observer = { onData: jest.fn(), onDisconnect: jest.fn(), onDenied: jest.fn() };
        const unsubscribe = subscribeWithBackoff(subscribe, observer);
        const emitData = () => subscribe.mock.lastCall[0]([]);
        const emitError = (code = 'internal') => subscribe.mock.lastCall[1]({ code });

        function measureRetryDelay() {
            const failedAt = Date.now();
            emitError();
            jest.advanceTimersToNextTimer();
            return Date.now() - failedAt;
        }
        return { subscribe, observer, unsubscribe, emitData, emitError, measureRetryDelay };
    }

    test('resubscribes after a delay that doubles up to 30 s', () => {
        const { subscribe, measureRetryDelay } = startListener();
        expect(Array.from({ length: 7 }, measureRetryDelay)).toEqual([
            1000, 2000, 4000, 8000, 16_000, 30_000, 30_000,
        ]);
        expect(subscribe).toHaveBeenCalledTimes(8);
    });

    test('resets the delay once data arrives', () => {
        const { emitData, measureRetryDelay } = startListener();
        measureRetryDelay();
        emitData();
        expect(measureRetryDelay()).toBe(1000);
    });

    test('does not treat a denial as a disconnection', () => {
        const { subscribe, observer, emitError } = startListener();
        emitError('permission-denied');
        jest.runAllTimers();
        expect(observer.onDenied).toHaveBeenCalledTimes(1);
        expect(observer.onDisconnect).not.toHaveBeenCalled();
        expect(subscribe).toHaveBeenCalledTimes(1);
    });

    test('cancels a scheduled retry on unsubscribe', () => {
        const { subscribe, unsubscribe, emitError } = startListener();
        emitError();
        unsubscribe();
        jest.runAllTimers();
        expect(subscribe).toHaveBeenCalledTimes(1);
    });
});

describe('waitForEarlierMessages', () => {
    const text = buildEntry('text', 2);

    function createOutboxStore(uploadId, options) {
        return createStore(() => ({
            entries: [buildEntry(uploadId, 1, { lane: 'uploads', ...options }), text],
        }));
    }

    function startWaiting(store) {
        const onResolved = jest.fn();
        waitForEarlierMessages(store, text).then(onResolved);
        return onResolved;
    }

    test('holds text until an earlier upload is sent', async () => {
        const store = createOutboxStore('quick');
        const onResolved = startWaiting(store);
        await jest.advanceTimersByTimeAsync(UPLOAD_WAIT_TIMEOUT_MS - 1);
        expect(onResolved).not.toHaveBeenCalled();
        store.setState({ entries: [text] });
        await jest.advanceTimersByTimeAsync(0);
        expect(onResolved).toHaveBeenCalled();
    });

    test('waits for a stuck upload only once', async () => {
        const store = createOutboxStore('stuck');
        const onFirstResolved = startWaiting(store);
        await jest.advanceTimersByTimeAsync(UPLOAD_WAIT_TIMEOUT_MS);
        const onSecondResolved = startWaiting(store);
        await jest.advanceTimersByTimeAsync(0);
        expect(onFirstResolved).toHaveBeenCalled();
        expect(onSecondResolved).toHaveBeenCalled();
    });

    test.each([{ state: 'failed' }, { conversationId: 'other' }])(
        'ignores an upload with %j',
        async (options) => {
            const onResolved = startWaiting(createOutboxStore('ignored', options));
            await jest.advanceTimersByTimeAsync(0);
            expect(onResolved).toHaveBeenCalled();
        },
    );
});

describe('listUndeliveredEntries', () => {
    function listIds(previousEntries, deliveredIds) {
        const deliveredMessages = deliveredIds.map((id) => ({ id }));
        return listUndeliveredEntries({
            previousEntries,
            queuedEntries: [],
            deliveredMessages,
        }).map(({ id }) => id);
    }

    test('keeps a sent entry until its message is delivered', () => {
        expect(listIds([buildEntry('first', 1), buildEntry('second', 2)], ['first'])).toEqual([
            'second',
        ]);
    });

    test('drops a sent entry once a later one is delivered', () => {
        expect(listIds([buildEntry('first', 1), buildEntry('second', 2)], ['second'])).toEqual([]);
    });

    test('drops a discarded entry', () => {
        expect(listIds([buildEntry('first', 1, { state: 'failed' })], [])).toEqual([]);
    });
});
