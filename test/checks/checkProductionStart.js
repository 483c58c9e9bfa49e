/** Starts the production entry's web export in Chromium, which can reach only its file server. */
import { chromium } from '@playwright/test';
import { LOOPBACK_HOST } from '../../dev/stack/environment.js';
import { getContextOptions, getLaunchOptions } from '../support/browser.js';
import { serveWebBuild } from '../support/webBuild.js';

const ANY_FREE_PORT = 0;
const TIMEOUT_MS = 60_000;

async function failToSignIn(page) {
    await page.goto('/');
    await page.getByRole('heading', { name: 'Lift with your people' }).waitFor();
    const signInButton = page.getByRole('button', { name: 'Sign in', exact: true });
    await signInButton.click();
    await page.getByRole('textbox', { name: 'Email or phone number' }).fill('ana@example.com');
    await page.getByRole('textbox', { name: 'Password' }).fill('correct horse');
    await signInButton.click();
    await page.getByRole('alert').getByText("We couldn't reach Liftfolk.").waitFor();
}

/** Resolves with a list of problems, which is empty when the check passes. */
export default async function checkProductionStart(outputDirectory) {
    const browser = await chromium.launch(getLaunchOptions());
    const server = await serveWebBuild(outputDirectory, ANY_FREE_PORT);
    const origin = `http://${LOOPBACK_HOST}:${server.address().port}`;
    const errors = [];
    try {
        const page = await browser.newPage(getContextOptions(null, origin));
        page.setDefaultTimeout(TIMEOUT_MS);
        page.on('pageerror', (error) => errors.push(error));
        await page.route(
            (url) => url.origin !== origin,
            (route) => route.abort(),
        );
        await failToSignIn(page);
    } catch (error) {
        errors.push(error);
    }
    await browser.close();
    server.close();
    return errors.map(({ message }) => `The production entry failed in Chromium: ${message}`);
}
