/**
 * Runs one tour in its own browser context, and saves each of its captures at both phone sizes.
 * A tour is `{ name, member, captures, network?, textScale?, insets? }`. `captures` maps a name to
 * the steps that lead to it from the previous capture. `network` is a key of NETWORKS.
 */
import { noop } from 'es-toolkit/function';
import { getContextOptions } from '../support/browser.js';
import { getGeolocationOptions } from '../support/gyms.js';
import trackListenTargets from '../support/trackListenTargets.js';
import listAccessibilityProblems from './listAccessibilityProblems.js';
import scaleText from './scaleText.js';
import { runStep } from './steps.js';

export const OUTPUT_DIRECTORY = '.local/screenshots';

// Steps run at the first size, where a control is hardest to reach.
const VIEWPORTS = [
    { width: 320, height: 568 },
    { width: 390, height: 844 },
];
const LAYOUT_DELAY_MS = 350;
const STEP_TIMEOUT_MS = 20_000;
const LOADING_INDICATOR = '[role=progressbar][aria-label^=Loading], [aria-busy=true]';
const CALLABLE_URL = /\/api-\w+$/;
const COMMIT_URL = /documents:commit/;
const WRITING_ACTION = /"(markActivityRead|addPushToken)"/;
const FAILED_REQUEST_MESSAGE = /net::ERR_|Could not reach Cloud Firestore/;

/** The browser logs each failed request as a console error, which `expectedError` matches. */
const NETWORKS = {
    online: {},
    offline: { expectedError: FAILED_REQUEST_MESSAGE },
    refusing: { expectedError: /status of 404/ },
    failing: { expectedError: FAILED_REQUEST_MESSAGE, handleCall: (route) => route.abort() },
    stalled: { isLoadingExpected: true, handleCall: noop },
};

/** Keeps a tour from changing the unread marks that another tour captures. */
async function blockWrites(page) {
    await page.route(COMMIT_URL, noop);
    await page.route(CALLABLE_URL, async (route) => {
        if (!WRITING_ACTION.test(route.request().postData())) await route.fallback();
    });
}

async function setSafeAreaInsets(page, insets) {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

function isUnexpectedError(message, { expectedError }) {
    return message.type() === 'error' && !expectedError?.test(message.text());
}

function isPageLoaded(indicatorSelector) {
    const isLoading = [...document.querySelectorAll(indicatorSelector)].some((indicator) =>
        indicator.checkVisibility(),
    );
    return !isLoading && document.fonts.status === 'loaded';
}

async function waitUntilSettled(page, { isLoadingExpected }) {
    await page.locator('[role=main]').waitFor();
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    if (!isLoadingExpected) await page.waitForFunction(isPageLoaded, LOADING_INDICATOR);
}

async function saveScreenshots(page, name, textScale) {
    for (const viewport of VIEWPORTS) {
        await page.setViewportSize(viewport);
        if (textScale) await page.evaluate(scaleText, textScale);
        await page.waitForTimeout(LAYOUT_DELAY_MS);
        await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${viewport.width}/${name}.png` });
    }
}

/** Resolves with the tour's problems. A failed step ends the tour. */
export default async function captureTour(browser, tour, position) {
    const network = NETWORKS[tour.network ?? 'online'];
    const context = await browser.newContext({
        ...getContextOptions(tour.member),
        ...getGeolocationOptions(position),
        reducedMotion: 'reduce',
    });
    context.setDefaultTimeout(STEP_TIMEOUT_MS);
    const removeListenTargets = trackListenTargets(context);
    const page = await context.newPage();
    if (tour.insets) await setSafeAreaInsets(page, tour.insets);
    await blockWrites(page);
    if (network.handleCall) await page.route(CALLABLE_URL, network.handleCall);

    const problems = [];
    let captureName = tour.name;
    const addProblem = (message) => problems.push(`${captureName}: ${message}`);
    page.on('pageerror', (error) => addProblem(error.message));
    page.on('console', (message) => {
        if (isUnexpectedError(message, network)) addProblem(message.text());
    });

    try {
        for (const [name, steps] of Object.entries(tour.captures)) {
            captureName = `${tour.name}-${name}`;
            await page.setViewportSize(VIEWPORTS[0]);
            for (const step of steps) await runStep(page, step);
            await waitUntilSettled(page, network);
            await saveScreenshots(page, captureName, tour.textScale);
            (await listAccessibilityProblems(page)).forEach(addProblem);
        }
    } catch (error) {
        addProblem(error.message);
        await page.screenshot({ path: `${OUTPUT_DIRECTORY}/failed/${captureName}.png` });
    }
    await context.close();
    await removeListenTargets();
    return problems;
}
