/** The contracts of the server's mailer, SMS sender and notifier. */
import { randomInt, randomUUID } from 'node:crypto';

const TEXT = 'Łódź <b>&</b> قوة\n🏋🏽‍♀️';

/** `readMessages(to)` resolves with the messages delivered to that address. */
export function testMailer(mailer, readMessages) {
    test('a mail arrives once, with its subject and text unchanged', async () => {
        const message = { to: `${randomUUID()}+tag@example.com`, subject: 'Élan', text: TEXT };
        await mailer.send(message);
        expect(await readMessages(message.to)).toMatchObject([message]);
    });
}

/** `readMessages(to)` resolves with the messages delivered to that number, oldest first. */
export function testSmsSender(sms, readMessages) {
    test('an SMS arrives with its text unchanged', async () => {
        const message = { to: `+447700900${randomInt(100, 1000)}`, text: TEXT + randomUUID() };
        await sms.send(message);
        expect((await readMessages(message.to)).at(-1)).toMatchObject(message);
    });
}

/** `readPayloads(token)` resolves with the payloads delivered to that device. */
export function testServerNotifier(notifier, readPayloads) {
    const payload = { kind: 'message', title: 'Ana', body: TEXT, path: '/inbox' };

    test("a notification arrives once on each of the member's devices", async () => {
        const tokens = [randomUUID(), randomUUID()];
        await notifier.send(randomUUID(), payload, tokens);
        expect(await Promise.all(tokens.map((token) => readPayloads(token)))).toEqual([
            [payload],
            [payload],
        ]);
    });

    test('sending to a member with no devices resolves', async () => {
        await expect(notifier.send(randomUUID(), payload, [])).resolves.toBeUndefined();
    });
}
