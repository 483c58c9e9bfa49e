import UserError from '../../functions/domain/UserError.js';
import createTestOutbox, { createMemoryStorage } from '../support/createTestOutbox.js';

const createWrite = (id, fields) => ({ type: 'message', lane: 'chat', id, payload: {}, ...fields });
const listSentIds = (sendEntry) => sendEntry.mock.calls.map(([entry]) => entry.id);
const createFailingSender = () => jest.fn().mockRejectedValue(new Error('unavailable'));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('writes queued offline are sent in order on reconnecting', async () => {
    const sendEntry = jest.fn();
    const outbox = await createTestOutbox({ sendEntry, isOnline: false });
    await Promise.all(['a', 'b', 'c'].map((id) => outbox.enqueue(createWrite(id))));
    expect(sendEntry).not.toHaveBeenCalled();

    outbox.setOnline(true);
    await jest.runAllTimersAsync();

    expect(listSentIds(sendEntry)).toEqual(['a', 'b', 'c']);
    expect(outbox.getEntries()).toEqual([]);
});

test('a write fails after the first attempt and three retries', async () => {
    const sendEntry = createFailingSender();
    const outbox = await createTestOutbox({ sendEntry });
    await outbox.enqueue(createWrite('a'));
    await jest.runAllTimersAsync();

    expect(sendEntry).toHaveBeenCalledTimes(4);
    expect(outbox.getEntries()).toMatchObject([{ state: 'failed' }]);
});

test('an attempt cut off by going offline uses no retry', async () => {
    const outbox = await createTestOutbox({
        async sendEntry() {
            outbox.setOnline(false);
            throw new Error('unavailable');
        },
    });
    await outbox.enqueue(createWrite('a'));
    await jest.runAllTimersAsync();

    expect(outbox.getEntries()).toMatchObject([{ state: 'pending', retryCount: 0 }]);
});

test('a refusal fails at once with its reason', async () => {
    const sendEntry = jest.fn().mockRejectedValue(new UserError('The post is unavailable.'));
    const outbox = await createTestOutbox({ sendEntry });
    await outbox.enqueue(createWrite('a'));
    await jest.runAllTimersAsync();

    expect(sendEntry).toHaveBeenCalledTimes(1);
    expect(outbox.getEntries()).toMatchObject([
        { state: 'failed', errorMessage: 'The post is unavailable.' },
    ]);
});

test('retry sends a failed write again', async () => {
    const sendEntry = jest.fn().mockRejectedValueOnce(new UserError('Refused.'));
    const outbox = await createTestOutbox({ sendEntry });
    await outbox.enqueue(createWrite('a'));
    await jest.runAllTimersAsync();

    await outbox.retry(outbox.getEntries()[0]);
    await jest.runAllTimersAsync();

    expect(listSentIds(sendEntry)).toEqual(['a', 'a']);
    expect(outbox.getEntries()).toEqual([]);
});

test('a discarded write is removed from storage', async () => {
    const storage = createMemoryStorage();
    const outbox = await createTestOutbox({ sendEntry: createFailingSender(), storage });
    await outbox.enqueue(createWrite('a'));
    await jest.runAllTimersAsync();

    await outbox.discard(outbox.getEntries()[0]);

    expect(await storage.load()).toEqual([]);
});

test('a stalled lane does not delay another lane', async () => {
    const sendEntry = async ({ lane }) => lane === 'post' && new Promise(() => {});
    const outbox = await createTestOutbox({ sendEntry });
    await outbox.enqueue(createWrite('upload', { lane: 'post' }));
    await outbox.enqueue(createWrite('text'));
    await jest.runAllTimersAsync();

    expect(outbox.getEntries()).toMatchObject([{ id: 'upload' }]);
});

test('queued writes are sent after a restart', async () => {
    const storage = createMemoryStorage();
    const sendEntry = jest.fn();
    const outbox = await createTestOutbox({ sendEntry, storage, isOnline: false });
    await outbox.enqueue(createWrite('a'));
    outbox.stop();

    await createTestOutbox({ sendEntry, storage });
    await jest.runAllTimersAsync();

    expect(listSentIds(sendEntry)).toEqual(['a']);
});

test('a write replaces a queued one with the same type and id', async () => {
    const storage = createMemoryStorage();
    const outbox = await createTestOutbox({ sendEntry: jest.fn(), storage, isOnline: false });
    await Promise.all(
        [true, false].map((isLiked) => outbox.enqueue(createWrite('a', { payload: { isLiked } }))),
    );

    expect(await storage.load()).toMatchObject([{ payload: { isLiked: false } }]);
});

test('enqueue rejects when the phone cannot store the write', async () => {
    const storage = {
        ...createMemoryStorage(),
        add: jest.fn().mockRejectedValue(new Error('SQLITE_FULL')),
    };
    const outbox = await createTestOutbox({ sendEntry: jest.fn(), storage });

    await expect(outbox.enqueue(createWrite('a'))).rejects.toThrow('Free some space');
    expect(outbox.getEntries()).toEqual([]);
});
