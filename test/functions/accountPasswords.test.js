/** Phone passwords, resets, password changes and email confirmation. */
import { signInWithCustomToken } from 'firebase/auth';
import { WRONG_PASSWORD_MESSAGE } from '../../functions/domain/authSchemas.js';
import { MINUTE_MS } from '../../functions/domain/time.js';
import {
    checkAccess,
    createConfirmedMember,
    createPhoneNumber,
    FULL_ACCESS,
    NO_ACCESS,
    openSession,
    requestCode,
    resetPassword,
    signInWithEmail,
    waitUntilRevocable,
} from '../support/accounts.js';
import { adminAuth, readDocument } from '../support/admin.js';
import { createClient } from '../support/clients.js';
import { advanceClock } from '../support/clock.js';
import { createMember } from '../support/members.js';

const NEW_PASSWORD = 'a brand new password';

const signInWithPhone = (address, password) =>
    openSession('signInWithPhone', { address, password });

describe("a phone account's password", () => {
    test('signs the member in', async () => {
        const { id, address, password } = await createConfirmedMember();

        expect((await signInWithPhone(address, password)).id).toBe(id);
    });

    test('is stored only as a hash', async () => {
        const { id, password } = await createConfirmedMember();

        const records = await Promise.all([
            readDocument(`passwords/${id}`),
            readDocument(`users/${id}`),
            adminAuth.getUser(id),
        ]);

        expect(records[0].hash.key).toHaveLength(44);
        expect(JSON.stringify(records)).not.toContain(password);
    });

    test('fails when wrong, with the same message as an unknown number', async () => {
        const { address, password } = await createConfirmedMember();

        await expect(signInWithPhone(address, 'wrong')).rejects.toThrow(WRONG_PASSWORD_MESSAGE);
        await expect(signInWithPhone(createPhoneNumber(), password)).rejects.toThrow(
            WRONG_PASSWORD_MESSAGE,
        );
    });

    test('is not checked after ten guesses', async () => {
        const { address, password } = await createConfirmedMember();
        for (let index = 0; index < 10; index += 1) {
            await expect(signInWithPhone(address, 'wrong')).rejects.toThrow(WRONG_PASSWORD_MESSAGE);
        }

        await expect(signInWithPhone(address, password)).rejects.toThrow('Too many tries.');
    });
});

describe('a reset', () => {
    test("replaces an email account's password", async () => {
        const { id, email, password } = await createMember();

        await resetPassword(email, NEW_PASSWORD);

        await expect(signInWithEmail(email, password)).rejects.toThrow('auth/wrong-password');
        expect((await signInWithEmail(email, NEW_PASSWORD)).id).toBe(id);
    });

    test("replaces a phone account's password", async () => {
        const { id, address, password } = await createConfirmedMember();

        await resetPassword(address, NEW_PASSWORD);

        await expect(signInWithPhone(address, password)).rejects.toThrow(WRONG_PASSWORD_MESSAGE);
        expect((await signInWithPhone(address, NEW_PASSWORD)).id).toBe(id);
    });

    test('ends earlier sessions before their ID tokens expire', async () => {
        const member = await createMember();
        await waitUntilRevocable(member);

        const newSession = await resetPassword(member.email, NEW_PASSWORD);

        expect(await checkAccess(member)).toEqual(NO_ACCESS);
        expect(await checkAccess(newSession)).toEqual(FULL_ACCESS);
    });

    test('makes a custom token from before it useless', async () => {
        const member = await createMember();
        const { customToken } = await member.call('auth', 'changePassword', {
            password: 'the first password',
        });
        await signInWithCustomToken(member.auth, customToken);
        await waitUntilRevocable(member);
        await resetPassword(member.email, NEW_PASSWORD);

        await signInWithCustomToken(member.auth, customToken);

        expect(await checkAccess(member)).toEqual(NO_ACCESS);
    });
});

describe('changing a password', () => {
    test("keeps the caller's session and ends the others", async () => {
        const otherDevice = await createMember();
        await waitUntilRevocable(otherDevice);
        const caller = await signInWithEmail(otherDevice.email, otherDevice.password);

        await openSession('changePassword', { password: NEW_PASSWORD }, caller);

        expect(await checkAccess(caller)).toEqual(FULL_ACCESS);
        expect(await checkAccess(otherDevice)).toEqual(NO_ACCESS);
    });

    test('needs a sign-in from the last five minutes', async () => {
        const member = await createMember();
        await advanceClock(6 * MINUTE_MS);

        await expect(
            member.call('auth', 'changePassword', { password: NEW_PASSWORD }),
        ).rejects.toThrow('Sign in again to do that.');
    });
});

describe('an unconfirmed email', () => {
    test('is confirmed while signed in, and keeps its password', async () => {
        const member = await createMember();
        const code = await requestCode(member.email, 'confirm');

        await member.call('auth', 'confirmAddress', { code });

        expect((await readDocument(`users/${member.id}`)).isAddressConfirmed).toBe(true);
        expect((await signInWithEmail(member.email, member.password)).id).toBe(member.id);
    });

    test('gets a password reset instead of a session when first proved while signed out', async () => {
        const { id, email: address } = await createMember();
        const code = await requestCode(address, 'signIn');

        const reply = await createClient().call('auth', 'signInWithCode', { address, code });

        expect(Object.keys(reply)).toEqual(['resetCode']);
        const reset = { address, code: reply.resetCode, password: NEW_PASSWORD };
        expect((await openSession('resetPassword', reset)).id).toBe(id);
    });
});
