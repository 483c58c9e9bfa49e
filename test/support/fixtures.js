/** Playwright's `test` with the app's fixtures. Browser tests import `test` and `expect` here. */
import { test as baseTest, expect } from '@playwright/test';
import { getContextOptions } from './browser.js';
import { closeClients } from './clients.js';
import { resetClock, setClockLocked } from './clock.js';
import trackListenTargets from './trackListenTargets.js';

export { expect };

export const test = baseTest.extend({
    /**
     * openApp(member, path = '/', contextOptions) resolves with a page in a new browser context,
     * signed in as `member`, or signed out when it is null. An uncaught page error fails the test.
     */
    async openApp({ browser }, provideFixture) {
        const contexts = [];
        const targetRemovers = [];
        const pageErrors = [];

        await provideFixture(async (member, path = '/', contextOptions = {}) => {
            const context = await browser.newContext({
                ...getContextOptions(member),
                ...contextOptions,
            });
            contexts.push(context);
            targetRemovers.push(trackListenTargets(context));
            context.on('weberror', (webError) => pageErrors.push(webError.error()));
            const page = await context.newPage();
            await page.goto(path);
            return page;
        });

        await Promise.all(contexts.map((context) => context.close()));
        await Promise.all(targetRemovers.map((removeTargets) => removeTargets()));
        expect(pageErrors, 'uncaught errors in the page').toEqual([]);
    },

    serverIsolation: [
        // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
        async ({}, provideFixture, { tags }) => {
            const canMoveClock = tags.includes('@clock');
            setClockLocked(!canMoveClock);
            await provideFixture();
            await closeClients();
            if (canMoveClock) {
                await resetClock();
            }
        },
        { auto: true },
    ],
});
