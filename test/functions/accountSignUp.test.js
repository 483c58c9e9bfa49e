/** Sign-up: the age check, phone numbers, and what a refused or abandoned one leaves behind. */
import { signInAnonymously } from 'firebase/auth';
import { UNDERAGE_MESSAGE } from '../../functions/domain/age.js';
import { ADDRESS_TAKEN_MESSAGE } from '../../functions/domain/authSchemas.js';
import { DAY_MS, toLocalDate } from '../../functions/domain/time.js';
import {
    createConfirmedMember,
    createPhoneNumber,
    hasAuthUser,
    REGISTRATION,
    requestCode,
} from '../support/accounts.js';
import { adminDb, readDocument } from '../support/admin.js';
import { createClient } from '../support/clients.js';
import { advanceClock } from '../support/clock.js';
import { listMediaIds, uploadImage } from '../support/media.js';
import {
    createAccount,
    createMember,
    createUniqueName,
    registerAccount,
} from '../support/members.js';
import runSweeps from '../support/runSweeps.js';

const UNDERAGE_REGISTRATION = {
    ...REGISTRATION,
    birthDate: toLocalDate(Date.now() - 17.5 * 365 * DAY_MS),
};

async function sweepAllAuthPages() {
    await adminDb.doc('sweepCursors/authUsers').delete();
    do {
        await runSweeps();
    } while ((await readDocument('sweepCursors/authUsers')).pageToken);
}

describe('the age check', () => {
    test('refuses a 17-year-old and deletes their Auth record', async () => {
        const account = await createAccount();

        await expect(
            account.call('accounts', 'registerUser', UNDERAGE_REGISTRATION),
        ).rejects.toThrow(UNDERAGE_MESSAGE);

        expect(await hasAuthUser({ uid: account.id })).toBe(false);
    });

    test('cannot be retried with the ID token of a refused sign-up', async () => {
        const account = await createAccount();
        await expect(
            account.call('accounts', 'registerUser', UNDERAGE_REGISTRATION),
        ).rejects.toThrow();

        await expect(account.call('accounts', 'registerUser', REGISTRATION)).rejects.toThrow();

        expect(await readDocument(`users/${account.id}`)).toBeUndefined();
    });

    test('refuses a 17-year-old with a proved phone number', async () => {
        const address = createPhoneNumber();
        const code = await requestCode(address, 'signUp');
        const details = { ...UNDERAGE_REGISTRATION, address, code, password: createUniqueName() };

        await expect(createClient().call('auth', 'signUpWithCode', details)).rejects.toThrow(
            UNDERAGE_MESSAGE,
        );

        expect(await hasAuthUser({ phoneNumber: address })).toBe(false);
    });

    test('cannot be skipped by going straight to Profile Setup', async () => {
        const account = await createAccount();
        const profile = { handle: createUniqueName(), name: 'Sam', type: 'member' };

        await expect(account.call('accounts', 'createProfile', profile)).rejects.toThrow(
            'Finish signing up first.',
        );
    });

    test('keeps the first birth date when the call is repeated', async () => {
        const account = await registerAccount({ birthDate: '1990-01-01' });

        await account.call('accounts', 'registerUser', UNDERAGE_REGISTRATION);

        expect((await readDocument(`users/${account.id}`)).birthDate).toBe('1990-01-01');
    });

    test.each([-8, 13])(
        'stores 2000-05-10 unchanged at a UTC offset of %i hours',
        async (hours) => {
            const account = await createAccount();

            await account.call('accounts', 'registerUser', {
                ...REGISTRATION,
                birthDate: '2000-05-10',
                utcOffsetMin: hours * 60,
            });

            expect((await readDocument(`users/${account.id}`)).birthDate).toBe('2000-05-10');
        },
    );
});

test('the community rules must be accepted', async () => {
    const account = await createAccount();
    const registration = { ...REGISTRATION, acceptsRules: false };

    await expect(account.call('accounts', 'registerUser', registration)).rejects.toThrow(
        'Accept the community rules to join.',
    );
});

test('an anonymous Auth account cannot register', async () => {
    const client = createClient();
    await signInAnonymously(client.auth);

    await expect(client.call('accounts', 'registerUser', REGISTRATION)).rejects.toThrow(
        'Sign up with an email or phone number.',
    );
});

test('a phone number cannot sign up twice', async () => {
    const { address } = await createConfirmedMember();

    await expect(createConfirmedMember(address)).rejects.toThrow(ADDRESS_TAKEN_MESSAGE);
});

describe('an unfinished sign-up', () => {
    test('is deleted with its uploads when cancelled', async () => {
        const account = await registerAccount();
        await uploadImage(account);

        await account.call('accounts', 'cancelSignUp');

        expect(await hasAuthUser({ uid: account.id })).toBe(false);
        expect(await readDocument(`users/${account.id}`)).toBeUndefined();
        expect(await listMediaIds(account)).toEqual([]);
    });

    test('is the only kind of account that cancelSignUp deletes', async () => {
        const member = await createMember();

        await member.call('accounts', 'cancelSignUp');

        expect(await hasAuthUser({ uid: member.id })).toBe(true);
    });

    test('survives a sweep while it is recent', async () => {
        const accounts = await Promise.all([createAccount(), registerAccount()]);

        await sweepAllAuthPages();

        for (const { id } of accounts) expect(await hasAuthUser({ uid: id })).toBe(true);
    });

    test('is swept after a day, unlike a member', async () => {
        const [unregistered, onboarding, member] = await Promise.all([
            createAccount(),
            registerAccount(),
            createMember(),
        ]);
        await advanceClock(DAY_MS);

        await sweepAllAuthPages();

        expect(await hasAuthUser({ uid: unregistered.id })).toBe(false);
        expect(await hasAuthUser({ uid: onboarding.id })).toBe(false);
        expect(await hasAuthUser({ uid: member.id })).toBe(true);
    });
});
