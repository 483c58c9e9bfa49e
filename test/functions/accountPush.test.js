/** Push tokens, and which members and devices a push reaches. */
import { randomUUID } from 'node:crypto';
import { jest } from '@jest/globals';
import { doc, updateDoc } from 'firebase/firestore';
// Before the functions' modules, because it points the Admin SDK at the emulators.
import { adminDb } from '../support/admin.js';
import sendPush from '../../functions/notifications/sendPush.js';
import { listPushTokens, resetPassword } from '../support/accounts.js';
import { createClient } from '../support/clients.js';
import { createMember } from '../support/members.js';

const PAYLOAD = { kind: 'like', title: 'Ana', body: 'liked your post.', path: '/post/abc' };

let member;
let send;

beforeEach(async () => {
    member = await createMember();
    send = jest.fn();
});

const pushToMember = (payload = PAYLOAD) =>
    sendPush(member.id, payload, { services: { notifier: { send } } });

async function addToken(owner, token = randomUUID()) {
    await owner.call('accounts', 'addPushToken', { token });
    return token;
}

test("a push goes to the member's registered device", async () => {
    const token = await addToken(member);

    await pushToMember();

    expect(send.mock.calls).toEqual([[member.id, PAYLOAD, [token]]]);
});

test('only the muted kind is withheld', async () => {
    await updateDoc(doc(member.db, `users/${member.id}`), { mutedNotificationKinds: ['like'] });

    await pushToMember();
    await pushToMember({ ...PAYLOAD, kind: 'comment' });

    expect(send.mock.calls.map(([, payload]) => payload.kind)).toEqual(['comment']);
});

test('a banned member gets no push', async () => {
    await adminDb.doc(`users/${member.id}`).update({ status: 'banned' });

    await pushToMember();

    expect(send).not.toHaveBeenCalled();
});

test('a provider failure does not fail the caller', async () => {
    send.mockRejectedValue(new Error('The provider is unavailable.'));

    await expect(pushToMember()).resolves.toBeUndefined();
});

test('a device belongs to the last account that registered it', async () => {
    const nextMember = await createMember();
    const token = await addToken(member);

    await addToken(nextMember, token);

    expect(await listPushTokens(member)).toEqual([]);
    expect(await listPushTokens(nextMember)).toEqual([token]);
});

test('a signed-out device removes its own token', async () => {
    const token = await addToken(member);

    await createClient().call('accounts', 'removePushToken', { token });

    expect(await listPushTokens(member)).toEqual([]);
});

test('an eleventh device replaces the oldest', async () => {
    const tokens = [];
    while (tokens.length < 11) tokens.push(await addToken(member));

    expect((await listPushTokens(member)).sort()).toEqual(tokens.slice(1).sort());
});

test('a password reset drops every token', async () => {
    await addToken(member);

    await resetPassword(member.email, 'a brand new password');

    expect(await listPushTokens(member)).toEqual([]);
});
