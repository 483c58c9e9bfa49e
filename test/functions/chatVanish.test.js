import deleteVanishedMessages from '../../functions/chat/presence/deleteVanishedMessages.js';
import { PRESENCE_LEASE_MS } from '../../functions/domain/chat.js';
import { readDocument, waitForDeletion, waitForDocument } from '../support/admin.js';
import {
    createFriendsChat,
    createGroup,
    listMessages,
    readChat,
    sendMessage,
    sendPhoto,
    sendText,
    waitForUnreadCount,
} from '../support/chat.js';
import { advanceClock } from '../support/clock.js';
import { listMediaIds } from '../support/media.js';
import runSweeps from '../support/runSweeps.js';

let ana, ben, conversationId;

const setVanishMode = (vanish) => ana.call('chat', 'setVanishMode', { conversationId, vanish });
const sendVanishingText = () => sendMessage(ana, conversationId, { body: 'Secret', vanish: true });

async function listBodies() {
    return (await listMessages(conversationId)).map(({ body }) => body).filter(Boolean);
}

/** Runs the trigger's deletion here, so that a test can assert that it deleted nothing. */
function runDeparture(member) {
    const now = Date.now();
    return deleteVanishedMessages({ conversationId, userId: member.id, readAt: now }, { now });
}

beforeEach(async () => {
    ({ ana, ben, conversationId } = await createFriendsChat());
});

test('turning it on and off is announced once each', async () => {
    for (const vanish of [true, true, false]) await setVanishMode(vanish);
    expect((await listMessages(conversationId)).map(({ event }) => event)).toEqual([
        'vanishOn',
        'vanishOff',
    ]);
});

test('a group has no vanish mode', async () => {
    conversationId = await createGroup(ana, [ben]);
    await expect(setVanishMode(true)).rejects.toThrow("isn't available in groups");
});

test('only the messages sent while it was on are deleted when both have left', async () => {
    await sendText(ana, conversationId, 'Before');
    await setVanishMode(true);
    const messageId = await sendVanishingText();
    await setVanishMode(false);
    await sendText(ana, conversationId, 'After');
    await Promise.all([readChat(ana, conversationId), readChat(ben, conversationId)]);
    await waitForDeletion(`messages/${messageId}`);
    expect(await listBodies()).toEqual(['Before', 'After']);
});

test('a message from a phone that did not know it was on vanishes too', async () => {
    await setVanishMode(true);
    const messageId = await sendText(ben, conversationId, 'Queued offline');
    await waitForDocument(`messages/${messageId}`, ({ vanish }) => vanish);
    await readChat(ana, conversationId);
    await waitForDeletion(`messages/${messageId}`);
    expect(await listBodies()).toEqual([]);
});

test('a message stays until its recipient has come in to see it', async () => {
    await sendVanishingText();
    await runDeparture(ana);
    expect(await listBodies()).toEqual(['Secret']);
});

test('a message stays while one member is still in the chat', async () => {
    await sendVanishingText();
    await readChat(ana, conversationId, { isPresent: true });
    await runDeparture(ben);
    expect(await listBodies()).toEqual(['Secret']);
});

test('a killed app has left once its lease ends', async () => {
    const messageId = await sendVanishingText();
    await readChat(ben, conversationId, { isPresent: true });
    await advanceClock(PRESENCE_LEASE_MS);
    await runSweeps();
    await waitForDeletion(`messages/${messageId}`);
    expect((await readDocument(`presences/${conversationId}_${ben.id}`)).isPresent).toBe(false);
});

test("a vanished photo's files leave the store", async () => {
    const { messageId } = await sendPhoto(ana, conversationId, { vanish: true });
    await readChat(ben, conversationId);
    await waitForDeletion(`messageAttachments/${messageId}`);
    expect(await listMediaIds(ana)).toEqual([]);
});

test("the Inbox preview holds none of a vanishing message's text", async () => {
    await sendVanishingText();
    expect(JSON.stringify(await waitForUnreadCount(ben, conversationId, 1))).not.toContain(
        'Secret',
    );
});
