/** Saves each screen at both phone sizes, and prints its accessibility and console errors. */
import AxeBuilder from '@axe-core/playwright';
import { chromium } from '@playwright/test';
import { getContextOptions, getLaunchOptions } from '../support/browser.js';
import { getGeolocationOptions } from '../support/gyms.js';
import listScreens from './listScreens.js';
import loadSeededTown from './loadSeededTown.js';

const OUTPUT_DIRECTORY = '.local/screenshots';
const VIEWPORTS = [
    { width: 390, height: 844 },
    { width: 320, height: 568 },
];
const FAILING_IMPACTS = ['serious', 'critical'];
const ANIMATION_MS = 700;
const LOADING_INDICATOR = '[role=progressbar][aria-label^=Loading]';

async function waitUntilSettled(page) {
    await page.waitForFunction(
        (selector) => document.querySelector('[role=main]') && !document.querySelector(selector),
        LOADING_INDICATOR,
    );
    await page.waitForTimeout(ANIMATION_MS);
}

async function listViolations(page) {
    const { violations } = await new AxeBuilder({ page }).analyze();
    return violations
        .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
        .map(({ id, nodes }) => `axe ${id}: ${nodes[0].html}`);
}

/** Resolves with the screen's problems. */
async function captureScreen(page, { name, path, buttons = [], isServerDown }) {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
        if (message.type() === 'error' && !isServerDown) problems.push(message.text());
    });
    if (isServerDown) await page.route('**/api-*', (route) => route.abort());

    await page.goto(path);
    for (const buttonName of buttons) {
        await page.getByRole('button', { name: buttonName }).first().click();
    }
    for (const viewport of VIEWPORTS) {
        await page.setViewportSize(viewport);
        await waitUntilSettled(page);
        await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${viewport.width}/${name}.png` });
    }
    return [...problems, ...(await listViolations(page))];
}

/** Captures the screens whose names contain one of `filters`, or all. Resolves with the problem count. */
export default async function captureScreens(filters) {
    const town = await loadSeededTown();
    const screens = listScreens(town).filter(
        ({ name }) => filters.length === 0 || filters.some((filter) => name.includes(filter)),
    );
    const browser = await chromium.launch(getLaunchOptions());
    let problemCount = 0;
    for (const screen of screens) {
        const context = await browser.newContext({
            ...getContextOptions(screen.member),
            ...getGeolocationOptions(town.gymPosition),
        });
        const problems = await captureScreen(await context.newPage(), screen).catch((error) => [
            error.message,
        ]);
        await context.close();
        console.log([screen.name, ...problems].join('\n    '));
        problemCount += problems.length;
    }
    await browser.close();
    console.log(`\n${screens.length} screens in ${OUTPUT_DIRECTORY}, ${problemCount} problems`);
    return problemCount;
}
