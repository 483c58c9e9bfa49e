import { isPlainObject } from 'es-toolkit';
import fc from 'fast-check';
import createRandom from '../../dev/seed/createRandom.js';
import areas from '../../functions/areas.js';
import loadRecord from '../../functions/runtime/loadRecord.js';
import { encryptToken } from '../../functions/runtime/tokens.js';
import createCheckpoint from './harness/createCheckpoint.js';
import createCommunity, { DIRECT_CHAT_ID, GROUP_ID } from './harness/createCommunity.js';
import { createCorruptedInput, createWellTypedInput } from './harness/inputArbitraries.js';
import { findCardToken, POSITION, registerAccount, uploadPhoto } from './harness/memberRequests.js';
import startTestServer from './harness/startTestServer.js';

const RUN_COUNT = Number(process.env.FAULT_RUN_COUNT ?? 5);
const MAX_MESSAGE_LENGTH = 200;
const DEFAULT_CALLER_IDS = ['ana', 'ana', 'gym'];
const CALLER_IDS_BY_ACCESS = { moderator: ['moderator'], registered: ['ana', 'newcomer'] };

const ACTIONS = Object.entries(areas).flatMap(([areaName, { actions = {} }]) =>
    Object.entries(actions).map(([actionName, action]) => [areaName, actionName, action]),
);

let server;
let knownValues;
let checkpoint;

beforeAll(async () => {
    server = await startTestServer();
    await createCommunity(server);
    await registerAccount(server, 'newcomer');

    const userIds = ['ana', 'ben', 'cleo', 'dan', 'gym'];
    const postIds = ['squat', 'bench', 'story'];
    const messageIds = ['hello', 'secret', 'selfie'];
    const photo = uploadPhoto(server, 'ana', 'unused');
    knownValues = {
        userId: userIds,
        authorId: userIds,
        memberIds: userIds,
        gymId: ['gym'],
        homeGymId: ['gym'],
        affiliationGymIds: ['gym'],
        lat: [POSITION.lat],
        lng: [POSITION.lng],
        postId: postIds,
        postIds,
        storyId: ['story'],
        commentId: ['squat-ben', 'bench-ana'],
        folderId: ['push'],
        conversationId: [DIRECT_CHAT_ID, GROUP_ID],
        messageId: messageIds,
        token: [await findCardToken(server, 'ana', 'dan')],
        targetId: ['ben', 'bench', 'squat-ben', 'secret'],
        caseId: ['post_bench'],
        id: [photo.id, 'post_bench'],
        thumbnailId: [photo.thumbnailId],
    };
    checkpoint = await createCheckpoint();
});

/** Encrypts a generated cursor object, so that it reaches the action's schema and handler. */
async function callAction(userId, areaName, actionName, input) {
    if (!isPlainObject(input?.cursor))
        return server.callAction(userId, areaName, actionName, input);
    const { cursorKey } = await loadRecord('relations', userId);
    const cursor = encryptToken(input.cursor, cursorKey);
    return server.callAction(userId, areaName, actionName, { ...input, cursor });
}

async function expectResultOrRefusal(reply) {
    await reply.catch((error) => {
        if (!error.details?.userError) throw error;
        expect(error.message).toMatch(new RegExp(`^.{1,${MAX_MESSAGE_LENGTH}}$`, 's'));
    });
}

describe.each(ACTIONS)('%s.%s', (areaName, actionName, { schema, access }) => {
    const callerId = fc.constantFrom(...(CALLER_IDS_BY_ACCESS[access] ?? DEFAULT_CALLER_IDS));
    const seed = createRandom(actionName).nextInteger(0, 2 ** 30);

    function checkInputs(inputArbitrary) {
        const property = fc.asyncProperty(callerId, inputArbitrary, (userId, input) =>
            expectResultOrRefusal(callAction(userId, areaName, actionName, input)),
        );
        const options = { seed, numRuns: RUN_COUNT, unbiased: true, endOnFailure: true };
        // The action may block, ban or delete the members that the next one needs.
        return checkpoint.runAndRollBack(() => fc.assert(property, options));
    }

    test('answers or refuses odd Unicode and extreme values', () =>
        checkInputs(createWellTypedInput(schema, knownValues)));

    test('answers or refuses wrong types and huge values', () =>
        checkInputs(createCorruptedInput(createWellTypedInput(schema, knownValues))));
});
