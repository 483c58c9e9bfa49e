import { onlineManager } from '@tanstack/react-query';
import { difference, noop, uniq } from 'es-toolkit';
import fc from 'fast-check';
import { enqueueMessage, enqueuePhoto } from '../../backend/chat/messageActions.js';
import enqueueComment from '../../backend/comments/enqueueComment.js';
import localFiles from '../../backend/device/localFiles.js';
import setLiked from '../../backend/likes/setLiked.js';
import enqueuePost from '../../backend/posts/enqueuePost.js';
import {
    createPhoto,
    getEntries,
    isAccountOpen,
    killApp,
    resetPhone,
    retryFailedWrites,
    runUntilIdle,
    signIn,
} from '../support/phone/app.js';
import { clearFaults, injectFaults } from '../support/phone/faults.js';
import { listDocuments, server } from '../support/phone/server.js';

jest.mock('@react-native-async-storage/async-storage', () =>
    jest.requireActual('../support/phone/asyncStorage.js'),
);
jest.mock('firebase/functions', () => jest.requireActual('../support/phone/server.js'));

jest.useFakeTimers();

const RUN_COUNT = 200;
const TEST_TIMEOUT_MS = 120_000;
const CHAT = { id: 'chat' };
const KILLS = ['killBefore', 'killAfter'];
const NETWORK_FAULTS = [...KILLS, 'drop', 'lostReply', 'stallBefore', 'stallAfter', 'lateArrival'];
/** A dropped write is a full disk. */
const STORAGE_FAULTS = { read: KILLS, remove: KILLS, write: [...KILLS, 'drop'] };

/** Each queues one document, whose text or photo contains `label`. */
const CREATE_COMMANDS = {
    message: (label) => enqueueMessage(CHAT, { body: label }),
    photoMessage: (label) => enqueuePhoto(CHAT, createPhoto(label), { viewOnce: false }),
    comment: (label) => enqueueComment('post', label),
    post: (label) => enqueuePost({ id: label, media: [createPhoto(label)], tappedAt: Date.now() }),
};

const commandArbitrary = fc.record({
    name: fc.constantFrom(...Object.keys(CREATE_COMMANDS), 'like', 'unlike', 'toggleNetwork'),
    pauseMs: fc.constantFrom(0, 1, 60, 500, 5000, 60_000),
});
/** Selects a step's fault from those that it can have. Null is no fault. */
const faultIndexArbitrary = fc.oneof(
    { weight: 2, arbitrary: fc.constant(null) },
    fc.nat(NETWORK_FAULTS.length - 1),
);

function listServerLabels() {
    const readUpload = ({ id }) => server.uploads.get(id);
    return [
        ...listDocuments('messages').map(({ body, media }) => (media ? readUpload(media) : body)),
        ...listDocuments('comments').map(({ text }) => text),
        ...listDocuments('posts').map(({ media }) => readUpload(media[0])),
    ];
}

function listUnusedUploadIds() {
    const documents = [...listDocuments('messages'), ...listDocuments('posts')];
    const usedIds = documents
        .flatMap(({ media }) => media ?? [])
        .flatMap(({ id, thumbnailId }) => [id, thumbnailId]);
    return difference([...server.uploads.keys()], usedIds);
}

/** A write is accepted once its enqueue resolves. One that is not may or may not be sent. */
function runCommand(name, label, expected) {
    if (name === 'toggleNetwork') {
        onlineManager.setOnline(!onlineManager.isOnline());
    } else if (name in CREATE_COMMANDS) {
        CREATE_COMMANDS[name](label).then(() => expected.acceptedLabels.push(label), noop);
    } else {
        const tap = { isLiked: name === 'like', isAccepted: false };
        expected.likeTaps.push(tap);
        setLiked('post', tap.isLiked).then(() => Object.assign(tap, { isAccepted: true }), noop);
    }
}

async function runWithFaults(commands, faultIndexes) {
    await resetPhone();
    await signIn('ana');
    const remainingIndexes = [...faultIndexes];
    injectFaults((stepName) => {
        const faults = STORAGE_FAULTS[stepName] ?? NETWORK_FAULTS;
        return faults[remainingIndexes.shift()];
    });

    const expected = { acceptedLabels: [], likeTaps: [{ isLiked: false, isAccepted: true }] };
    for (const [index, { name, pauseMs }] of commands.entries()) {
        if (isAccountOpen()) runCommand(name, `${name}${index}`, expected);
        await jest.advanceTimersByTimeAsync(pauseMs);
    }
    onlineManager.setOnline(true);
    await runUntilIdle();

    clearFaults();
    killApp();
    await signIn('ana');
    await retryFailedWrites();
    return expected;
}

test(
    'no accepted write is lost or doubled by drops, lost replies, late arrivals and restarts',
    async () => {
        const property = fc.asyncProperty(
            fc.array(commandArbitrary, { minLength: 4, maxLength: 12 }),
            fc.array(faultIndexArbitrary, { maxLength: 150, size: 'max' }),
            async (commands, faultIndexes) => {
                const { acceptedLabels, likeTaps } = await runWithFaults(commands, faultIndexes);

                const labels = listServerLabels();
                expect(difference(acceptedLabels, labels)).toEqual([]);
                expect(labels).toEqual(uniq(labels));
                expect(listUnusedUploadIds()).toEqual([]);

                const lastTaps = likeTaps.slice(likeTaps.findLastIndex((tap) => tap.isAccepted));
                expect(lastTaps.map((tap) => tap.isLiked)).toContain(
                    server.documents.has('likes/post_ana'),
                );

                expect(getEntries()).toEqual([]);
                expect(await localFiles.listNames()).toEqual([]);
            },
        );
        await fc.assert(property, { seed: 1, numRuns: RUN_COUNT });
    },
    TEST_TIMEOUT_MS,
);
