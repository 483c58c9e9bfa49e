import { onlineManager, QueryObserver } from '@tanstack/react-query';
import queryClient from '../../backend/cache/queryClient.js';
import { enqueueMessage } from '../../backend/chat/messageActions.js';
import enqueueComment from '../../backend/comments/enqueueComment.js';
import getCommentsQuery from '../../backend/comments/getCommentsQuery.js';
import localFiles from '../../backend/device/localFiles.js';
import setLiked from '../../backend/likes/setLiked.js';
import discardWrite from '../../backend/outbox/discardWrite.js';
import enqueueWrite from '../../backend/outbox/enqueueWrite.js';
import enqueuePost from '../../backend/posts/enqueuePost.js';
import {
    createPhoto,
    getEntries,
    killApp,
    resetPhone,
    retryFailedWrites,
    runUntilIdle,
    signIn,
    signOut,
} from '../support/phone/app.js';
import { storedValues } from '../support/phone/asyncStorage.js';
import { clearFaults, injectFaults } from '../support/phone/faults.js';
import { listDocuments, server } from '../support/phone/server.js';

jest.mock('@react-native-async-storage/async-storage', () =>
    jest.requireActual('../support/phone/asyncStorage.js'),
);
jest.mock('firebase/functions', () => jest.requireActual('../support/phone/server.js'));
jest.useFakeTimers();

const queuePost = () => enqueuePost({ id: 'squat', media: [createPhoto('squat')], tappedAt: 0 });
const queueMessage = () => enqueueMessage({ id: 'chat' }, { body: 'Hello' });
const injectFaultsByStep = (faultsByStep) => injectFaults((stepName) => faultsByStep[stepName]);

async function queueOffline(queueWrite) {
    onlineManager.setOnline(false);
    await runUntilIdle(queueWrite());
}

/** Advances time until a write's first attempt has reached the server, but not timed out. */
function runFirstAttempt(queuedWrite) {
    return Promise.all([queuedWrite, jest.advanceTimersByTimeAsync(5000)]);
}

beforeEach(async () => {
    await resetPhone();
    await signIn('ana');
});

describe.each([
    ['fails', 'drop'],
    ['stalls', 'stallBefore'],
])('when the media store %s', (_description, fault) => {
    beforeEach(async () => {
        injectFaultsByStep({ upload: fault });
        await runUntilIdle(queuePost());
    });

    test('the post fails after three retries', () => {
        expect(getEntries()).toMatchObject([{ state: 'failed', retryCount: 3 }]);
    });

    test('Retry publishes the post once', async () => {
        clearFaults();
        await retryFailedWrites();
        expect(listDocuments('posts')).toMatchObject([{ state: 'published' }]);
    });
});

test('a like that times out and arrives after its unlike has no effect', async () => {
    injectFaultsByStep({ firestore: 'lateArrival' });
    await runFirstAttempt(setLiked('squat', true));
    clearFaults();

    await runUntilIdle(setLiked('squat', false));

    expect(listDocuments('likes')).toEqual([]);
});

test.each([
    ['posts', queuePost],
    ['messages', queueMessage],
])(
    'one of the %s deleted after a lost reply is not sent again',
    async (collectionName, queueWrite) => {
        injectFaultsByStep({ firestore: 'stallAfter' });
        await runFirstAttempt(queueWrite());
        clearFaults();
        expect(server.documents.delete(`${collectionName}/${getEntries()[0].id}`)).toBe(true);

        await runUntilIdle();

        expect(listDocuments(collectionName)).toEqual([]);
        expect(getEntries()).toEqual([]);
    },
);

test('Retry creates a rejected post again', async () => {
    server.areTriggersRunning = false;
    await runFirstAttempt(queuePost());
    server.documents.set('posts/squat', { state: 'rejected', rejectionReason: 'Too large.' });
    await runUntilIdle();
    expect(getEntries()).toMatchObject([{ errorMessage: 'Too large.' }]);
    server.areTriggersRunning = true;

    await retryFailedWrites();

    expect(listDocuments('posts')).toMatchObject([{ state: 'published' }]);
});

describe('when Functions is down', () => {
    beforeEach(() => {
        server.areTriggersRunning = false;
        injectFaultsByStep({ functions: 'stallBefore' });
    });

    test('a comment is sent although its list cannot be refetched', async () => {
        const { queryKey, fetchPage } = getCommentsQuery('squat');
        const observer = new QueryObserver(queryClient, {
            queryKey,
            queryFn: () => fetchPage(null),
        });
        const unsubscribe = observer.subscribe(() => {});

        await runUntilIdle(enqueueComment('squat', 'Strong'));
        unsubscribe();

        expect(getEntries()).toEqual([]);
    });

    test('discarding a failed post deletes its pending document', async () => {
        await runUntilIdle(queuePost());
        expect(listDocuments('posts')).toMatchObject([{ state: 'pending' }]);

        await runUntilIdle(discardWrite(getEntries()[0]));

        expect(listDocuments('posts')).toEqual([]);
    });

    test('a failed write that has no Retry button is sent at the next start', async () => {
        await runUntilIdle(enqueueWrite({ type: 'discardUploads', payload: { mediaIds: ['a'] } }));
        expect(getEntries()).toMatchObject([{ state: 'failed' }]);

        clearFaults();
        killApp();
        await signIn('ana');

        expect(getEntries()).toEqual([]);
    });
});

describe("when the phone's storage is full", () => {
    test('a new post is refused with the cause, and leaves no file', async () => {
        injectFaultsByStep({ write: 'drop' });
        await expect(runUntilIdle(queuePost())).rejects.toThrow('Free some space');
        expect(await localFiles.listNames()).toEqual([]);
    });

    test('a post that was already queued is published', async () => {
        await queueOffline(queuePost);
        injectFaultsByStep({ write: 'drop' });

        onlineManager.setOnline(true);
        await runUntilIdle();

        expect(listDocuments('posts')).toMatchObject([{ state: 'published' }]);
    });
});

describe('when stored data is corrupt', () => {
    // The cache library logs each cache that it discards.
    beforeEach(() =>
        ['error', 'warn'].forEach((level) => jest.spyOn(console, level).mockReturnValue()),
    );
    afterEach(() => [console.error, console.warn].forEach((spy) => spy.mockRestore()));

    test.each([
        ['truncated', '{"v":1,"value":{"ty'],
        [
            'of another shape',
            '{"v":1,"value":[1],"timestamp":1e15,"buster":"1","clientState":{"queries":1}}',
        ],
        [
            'of an unknown type',
            '{"v":1,"value":{"type":"x","sequence":1,"state":"failed","payload":{},"files":[]}}',
        ],
    ])(
        'a cache and an entry that are %s do not block the other entries',
        async (_description, json) => {
            await queueOffline(queueMessage);
            killApp();
            storedValues.set('account:ana:cache', json).set('account:ana:outbox:1', json);

            onlineManager.setOnline(true);
            await signIn('ana');

            expect(listDocuments('messages')).toHaveLength(1);
            expect(getEntries()).toEqual([]);
        },
    );

    test('the account opens when storage cannot be read', async () => {
        killApp();
        injectFaultsByStep({ read: 'drop' });
        await signIn('ana');

        await runUntilIdle(queueMessage());

        expect(listDocuments('messages')).toHaveLength(1);
    });
});

describe("when a second account signs in with the first one's queue unsent", () => {
    beforeEach(async () => {
        await queueOffline(queuePost);
        await signOut();
        onlineManager.setOnline(true);
        await signIn('ben');
    });

    test('it neither sees nor sends the queue', () => {
        expect(getEntries()).toEqual([]);
        expect([...server.documents, ...server.uploads]).toEqual([]);
    });

    test('the queue is sent when the first account returns', async () => {
        await signOut();
        await signIn('ana');
        expect(listDocuments('posts')).toMatchObject([{ authorId: 'ana', state: 'published' }]);
    });
});
