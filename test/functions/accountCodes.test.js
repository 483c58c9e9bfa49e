/** Emailed and texted codes: their lifetime, limits and secrecy. */
import { HOUR_MS, MINUTE_MS } from '../../functions/domain/time.js';
import {
    createConfirmedMember,
    createEmail,
    createPhoneNumber,
    getWrongCode,
    openSession,
    requestCode,
} from '../support/accounts.js';
import { adminDb } from '../support/admin.js';
import { createClient } from '../support/clients.js';
import { advanceClock } from '../support/clock.js';
import { readOutbox } from '../support/standIns.js';

const EXPIRED_MESSAGE = 'That code has expired or was already used.';
const WRONG_MESSAGE = "That code isn't right.";

const sendCode = (address) =>
    createClient().call('auth', 'sendCode', { address, purpose: 'signIn' });
const signIn = (address, code) => openSession('signInWithCode', { address, code });

async function sendCodes(address, count) {
    for (let index = 0; index < count; index += 1) await sendCode(address);
}

describe('a sign-in code', () => {
    let address;
    let memberId;
    let code;

    beforeEach(async () => {
        ({ address, id: memberId } = await createConfirmedMember(createEmail()));
        code = await requestCode(address, 'signIn');
    });

    async function submitWrongCodes(count) {
        for (let index = 0; index < count; index += 1) {
            await expect(signIn(address, getWrongCode(code))).rejects.toThrow(WRONG_MESSAGE);
        }
    }

    test('works after 9 minutes', async () => {
        await advanceClock(9 * MINUTE_MS);

        expect((await signIn(address, code)).id).toBe(memberId);
    });

    test('fails after 10 minutes', async () => {
        await advanceClock(10 * MINUTE_MS);

        await expect(signIn(address, code)).rejects.toThrow(EXPIRED_MESSAGE);
    });

    test('fails when reused', async () => {
        await signIn(address, code);

        await expect(signIn(address, code)).rejects.toThrow(EXPIRED_MESSAGE);
    });

    test('opens one session when used twice at once', async () => {
        const results = await Promise.allSettled([signIn(address, code), signIn(address, code)]);

        expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    });

    test('works on the fifth try', async () => {
        await submitWrongCodes(4);

        expect((await signIn(address, code)).id).toBe(memberId);
    });

    test('fails on the sixth try', async () => {
        await submitWrongCodes(5);

        await expect(signIn(address, code)).rejects.toThrow('Too many wrong tries.');
    });

    test('fails for another address', async () => {
        await expect(signIn(createEmail(), code)).rejects.toThrow(EXPIRED_MESSAGE);
    });

    test('fails for another purpose', async () => {
        const reset = { address, code, password: 'a new password' };

        await expect(openSession('resetPassword', reset)).rejects.toThrow(EXPIRED_MESSAGE);
    });

    test('is stored without its digits or its address', async () => {
        const { docs } = await adminDb.collection('codes').get();
        const stored = JSON.stringify(docs.map((snapshot) => [snapshot.id, snapshot.data()]));

        expect(docs).not.toHaveLength(0);
        expect(stored).not.toMatch(new RegExp(`\\b${code}\\b`));
        expect(stored).not.toContain(address);
    });
});

describe('sending a code', () => {
    test.each([
        [' Sam@Example.com ', 'sam@example.com', 'mail'],
        ['+44 7700 900123', '+447700900123', 'sms'],
    ])('to "%s" reaches %s by %s', async (typedAddress, address, channel) => {
        await sendCode(typedAddress);

        expect((await readOutbox(address)).at(-1)).toMatchObject({
            channel,
            text: expect.stringMatching(/^\d{6} is your Liftfolk code/),
        });
    });

    test('replies the same whether or not the address has an account', async () => {
        const { address } = await createConfirmedMember(createEmail());

        expect(await sendCode(address)).toEqual(await sendCode(createEmail()));
    });

    test("tells only an address's owner that it has no account", async () => {
        const address = createEmail();
        const code = await requestCode(address, 'signIn');

        await expect(signIn(address, getWrongCode(code))).rejects.toThrow(WRONG_MESSAGE);
        await expect(signIn(address, code)).rejects.toThrow('has no account yet');
    });

    test('is refused the sixth time in an hour', async () => {
        const address = createPhoneNumber();
        await sendCodes(address, 5);

        await expect(sendCode(address)).rejects.toThrow('Too many tries.');

        expect(await readOutbox(address)).toHaveLength(5);
    });

    test('is refused the eleventh time in a day', async () => {
        const address = createPhoneNumber();
        await sendCodes(address, 5);
        await advanceClock(HOUR_MS);
        await sendCodes(address, 5);
        await advanceClock(HOUR_MS);

        await expect(sendCode(address)).rejects.toThrow('Too many tries.');
    });
});
