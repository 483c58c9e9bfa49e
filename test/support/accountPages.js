/** Steps through the sign-up and sign-in screens in a browser. */
import { readCode } from './accounts.js';
import { expect } from './fixtures.js';

export const getField = (page, name) => page.getByRole('textbox', { name, exact: true });

export const clickButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

export async function submitSignUp(page, { address, password, birthDate = '1995-04-12' }) {
    await getField(page, 'Email or phone number').fill(address);
    await getField(page, 'Password').fill(password);
    await page.getByLabel('Date of birth').fill(birthDate);
    await page.getByRole('checkbox', { name: 'I accept the community rules' }).click();
    await clickButton(page, 'Sign up');
}

export async function submitSignIn(page, { address, password }) {
    await getField(page, 'Email or phone number').fill(address);
    await getField(page, 'Password').fill(password);
    await clickButton(page, 'Sign in');
}

/** Waits for the code field, then fills it with the last code sent to `address`. */
export async function enterCode(page, address) {
    await expect(getField(page, 'Code')).toBeVisible();
    await getField(page, 'Code').fill(await readCode(address));
}

export async function expectHome(page) {
    await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}

export async function expectWelcome(page) {
    await expect(page.getByRole('heading', { name: 'Lift with your people' })).toBeVisible();
}
