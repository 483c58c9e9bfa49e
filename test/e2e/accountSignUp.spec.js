/** From Welcome to Home: sign-up and Profile Setup. */
import dayjs from 'dayjs';
import {
    clickButton,
    enterCode,
    expectHome,
    expectWelcome,
    getField,
    submitSignUp,
} from '../support/accountPages.js';
import { createEmail, createPhoneNumber, hasAuthUser } from '../support/accounts.js';
import { adminAuth, readDocument } from '../support/admin.js';
import { expect, test } from '../support/fixtures.js';
import { createUniquePosition } from '../support/gyms.js';
import { hasMedia } from '../support/media.js';
import {
    createAccount,
    createMember,
    createUniqueName,
    registerAccount,
} from '../support/members.js';
import { readOutbox } from '../support/standIns.js';

const password = createUniqueName('password');

async function finishProfileSetup(page) {
    await getField(page, 'Name').fill('Sam Okafor');
    await getField(page, 'Handle').fill(createUniqueName());
    await clickButton(page, 'Finish');
    await expectHome(page);
}

test('acceptance 1: a 17-year-old is blocked with an age message', async ({ openApp }) => {
    const address = createEmail();
    const birthDate = dayjs().subtract(17, 'year').format('YYYY-MM-DD');
    const page = await openApp(null);
    await clickButton(page, 'Sign up');
    await expect(page.getByLabel('Date of birth')).toHaveValue('');

    await submitSignUp(page, { address, password, birthDate });

    await expect(page.getByRole('alert')).toHaveText('You must be 18 or older to join Liftfolk.');
    await expect(getField(page, 'Email or phone number')).toHaveValue(address);
    expect(await hasAuthUser({ email: address })).toBe(false);
});

test('an email sign-up reaches Home with a photo and a home gym', async ({ openApp }) => {
    const gym = await createMember({ type: 'gym', name: createUniqueName('Ironworks') });
    const email = createEmail();
    const page = await openApp(null, '/join', { timezoneId: 'Pacific/Tongatapu' });
    await submitSignUp(page, {
        address: ` ${email.toUpperCase()} `,
        password,
        birthDate: '2000-05-10',
    });

    await clickButton(page, 'Add photo');
    const fileChooser = page.waitForEvent('filechooser');
    await clickButton(page, 'Gallery');
    await (await fileChooser).setFiles('assets/icon.png');
    await clickButton(page, 'Home gym, Find your gym');
    await page.getByRole('searchbox', { name: 'Search gyms' }).fill(gym.name);
    await page.getByRole('radio', { name: gym.name }).click();
    await finishProfileSetup(page);

    const { uid } = await adminAuth.getUserByEmail(email);
    const profile = await readDocument(`profiles/${uid}`);
    expect(profile).toMatchObject({ name: 'Sam Okafor', homeGymId: gym.id });
    expect(await hasMedia(profile.photo.thumbnailId)).toBe(true);
    expect((await readDocument(`users/${uid}`)).birthDate).toBe('2000-05-10');
});

test('sign-up starts its listeners after the User document exists', async ({ openApp }) => {
    const page = await openApp(null, '/join');
    const firstEvent = Promise.race([
        page.waitForResponse('**/api-accounts').then(() => 'registered'),
        page.waitForRequest(/Listen\/channel/).then(() => 'listening'),
    ]);

    await submitSignUp(page, { address: createEmail(), password });

    await expect(getField(page, 'Handle')).toBeVisible();
    expect(await firstEvent).toBe('registered');
});

test('Home asks a new member to confirm their email', async ({ openApp }) => {
    const account = await registerAccount();
    const page = await openApp(account);
    await finishProfileSetup(page);

    await clickButton(page, 'Get code');
    await clickButton(page, 'Send code');
    await enterCode(page, account.email);

    await expect(page.getByText('Email confirmed')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Get code' })).toBeHidden();
});

test('a phone sign-up takes a resent code pasted from the outbox', async ({ openApp }) => {
    const address = createPhoneNumber();
    const page = await openApp(null, '/join');
    await submitSignUp(page, { address, password });
    await expect(getField(page, 'Code')).toBeFocused();

    await page.clock.setSystemTime(Date.now() + 30_000);
    await clickButton(page, 'Resend code');
    await expect(page.getByText('New code sent')).toBeVisible();
    const [, resentMessage] = await readOutbox(address);
    await getField(page, 'Code').click();
    await page.keyboard.insertText(resentMessage.text);

    await finishProfileSetup(page);
    expect(await hasAuthUser({ phoneNumber: address })).toBe(true);
});

test("an email held by someone's unfinished sign-up is claimed with a code", async ({
    openApp,
}) => {
    const { email } = await createAccount();
    const page = await openApp(null, '/join');

    await submitSignUp(page, { address: email, password });
    await enterCode(page, email);

    await expect(page.getByRole('heading', { name: 'Set up your profile' })).toBeVisible();
});

test('signing up offline shows an inline error and keeps the form', async ({ openApp }) => {
    const page = await openApp(null, '/join');
    await expect(getField(page, 'Password')).toBeVisible();
    await page.context().setOffline(true);

    await submitSignUp(page, { address: createEmail(), password });

    await expect(page.getByRole('alert')).toHaveText("You're offline. Connect and try again.");
    await expect(getField(page, 'Password')).toHaveValue(password);
});

test("a gym account creates its gym at the device's position", async ({ openApp }) => {
    const account = await registerAccount();
    // A gym from an earlier run at the same position would raise the similar-gym warning.
    const lng = Number(createUniquePosition().lng.toFixed(4));
    const page = await openApp(account, '/', {
        geolocation: { latitude: 53.4808, longitude: lng },
        permissions: ['geolocation'],
    });

    await page.getByRole('radio', { name: 'Gym' }).click();
    await getField(page, 'Gym name').fill('Foundry Barbell');
    await getField(page, 'Handle').fill(createUniqueName());
    await getField(page, 'Address').fill('12 Foundry Lane');
    await clickButton(page, 'Use my location');
    await expect(getField(page, 'Latitude')).toHaveValue('53.48080');
    await clickButton(page, 'Finish');

    await expectHome(page);
    expect(await readDocument(`gyms/${account.id}`)).toMatchObject({
        name: 'Foundry Barbell',
        lat: 53.4808,
        lng,
    });
});

test('cancelling Profile Setup deletes the account', async ({ openApp }) => {
    const account = await registerAccount();
    const page = await openApp(account);

    await clickButton(page, 'Cancel');
    await clickButton(page, 'Cancel sign-up');

    await expectWelcome(page);
    await expect.poll(() => hasAuthUser({ uid: account.id })).toBe(false);
});
