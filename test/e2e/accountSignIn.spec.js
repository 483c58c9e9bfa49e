/** Signing in, resetting and changing a password. */
import {
    clickButton,
    enterCode,
    expectHome,
    expectWelcome,
    getField,
    submitSignIn,
} from '../support/accountPages.js';
import { createConfirmedMember, signInWithEmail, waitUntilRevocable } from '../support/accounts.js';
import { expect, test } from '../support/fixtures.js';
import { createMember } from '../support/members.js';

const NEW_PASSWORD = 'a brand new password';

test('a member is still signed in after a restart', async ({ openApp }) => {
    const { email, password } = await createMember();
    const page = await openApp(null, '/sign-in');
    await submitSignIn(page, { address: email, password });
    await expectHome(page);

    await page.goto('/settings');

    await expect(page.getByText(`Signed in as ${email}`)).toBeVisible();
});

test('a phone account signs in with its password', async ({ openApp }) => {
    const member = await createConfirmedMember();
    const page = await openApp(null, '/sign-in');

    await submitSignIn(page, member);

    await expectHome(page);
});

test('a forgotten password is reset with a code', async ({ openApp }) => {
    const { id, email } = await createMember();
    const page = await openApp(null, '/sign-in');
    await submitSignIn(page, { address: email, password: 'not my password' });
    await expect(page.getByRole('alert')).toContainText("Those details don't match.");

    await clickButton(page, 'Forgot your password?');
    await clickButton(page, 'Send code');
    await enterCode(page, email);
    await getField(page, 'New password').fill(NEW_PASSWORD);
    await clickButton(page, 'Reset password');

    await expectHome(page);
    expect((await signInWithEmail(email, NEW_PASSWORD)).id).toBe(id);
});

test('a code sign-in with an unconfirmed email asks for a new password', async ({ openApp }) => {
    const { email } = await createMember();
    const page = await openApp(null, '/sign-in/code');
    await getField(page, 'Email or phone number').fill(email);
    await clickButton(page, 'Send code');
    await enterCode(page, email);

    await getField(page, 'New password').fill(NEW_PASSWORD);
    await clickButton(page, 'Save password');

    await expectHome(page);
});

test('changing the password signs out only the other device', async ({ openApp }) => {
    const member = await createMember();
    const otherDevice = await openApp(member);
    const page = await openApp(member, '/settings/password');
    await expectHome(otherDevice);
    await waitUntilRevocable(member);

    await getField(page, 'New password').fill(NEW_PASSWORD);
    await clickButton(page, 'Save password');
    await getField(page, 'Current password').fill(member.password);
    await clickButton(page, 'Continue');

    await expect(page.getByText('Password changed')).toBeVisible();
    await expectWelcome(otherDevice);
    await expectHome(page);
    expect((await signInWithEmail(member.email, NEW_PASSWORD)).id).toBe(member.id);
});
