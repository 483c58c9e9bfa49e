import { uniq } from 'es-toolkit';
import { MAX_GROUP_MEMBERS } from '../../functions/domain/chatSchemas.js';
import { joinIds } from '../../functions/domain/records.js';
import { db } from '../../functions/runtime/firebase.js';
import loadRecord from '../../functions/runtime/loadRecord.js';
import { cloneMember, countDocuments, insertDocuments } from './harness/bulkData.js';
import { GROUP_ID } from './harness/createCommunity.js';
import { createMember, likePost, sendMessage, submitPost } from './harness/memberRequests.js';
import startTestServer from './harness/startTestServer.js';

const deliverConcurrently = (events, deliverEvent) => Promise.all(events.map(deliverEvent));

async function startWithMembers(cloneCount) {
    const server = await startTestServer({ deliverEvents: deliverConcurrently });
    await createMember(server, 'ana');
    await server.runTriggers();
    return { server, userIds: await cloneMember('ana', cloneCount) };
}

/** Starts every member's write at once. Each write's triggers run while others are in flight. */
function runBurst(server, userIds, sendWrite) {
    return Promise.all(userIds.map((userId) => sendWrite(userId).then(server.runTriggers)));
}

describe('when 200 members like one post at once', () => {
    let pushes;
    beforeAll(async () => {
        const { server, userIds } = await startWithMembers(200);
        await submitPost(server, 'ana', 'squat', { category: 'legs' });
        await server.runTriggers();
        await runBurst(server, userIds, (userId) => likePost(server, userId, 'squat'));
        pushes = server.pushes;
    });

    test('the count is exact', async () => {
        expect(await loadRecord('posts', 'squat')).toMatchObject({ likeCount: 200 });
    });

    test('the author is notified once of each like', async () => {
        expect(await countDocuments(db.collection('activities'))).toBe(200);
        expect(pushes).toHaveLength(200);
        expect(pushes).toEqual(uniq(pushes));
    });
});

describe('when all 50 members of a group send at once', () => {
    let inboxEntries;
    let pushes;
    beforeAll(async () => {
        const { server, userIds } = await startWithMembers(MAX_GROUP_MEMBERS - 1);
        const followIds = userIds.flatMap((id) => [joinIds('ana', id), joinIds(id, 'ana')]);
        await insertDocuments(
            'follows',
            followIds.map((id) => ({ id, status: 'active' })),
        );
        const group = { conversationId: GROUP_ID, name: 'Crew', memberIds: userIds };
        await server.callAction('ana', 'chat', 'createGroup', group);
        await server.runTriggers();

        await runBurst(server, ['ana', ...userIds], (userId) =>
            sendMessage(server, userId, GROUP_ID, `from-${userId}`),
        );
        inboxEntries = (await db.collection('inboxEntries').get()).docs.map((entry) =>
            entry.data(),
        );
        pushes = server.pushes;
    });

    test("each inbox counts the other members' 49 messages as unread", () => {
        expect(inboxEntries.map((entry) => entry.unreadCount)).toEqual(Array(50).fill(49));
    });

    test('each inbox previews the newest message', async () => {
        const { docs } = await db
            .collection('messages')
            .orderBy('createdAt', 'desc')
            .limit(1)
            .get();
        expect(uniq(inboxEntries.map((entry) => entry.lastMessage.body))).toEqual([
            docs[0].get('body'),
        ]);
    });

    test('each member gets a push, and none twice', () => {
        expect(uniq(pushes.map((push) => push.split(' ')[0]))).toHaveLength(50);
        expect(pushes).toEqual(uniq(pushes));
    });
});
