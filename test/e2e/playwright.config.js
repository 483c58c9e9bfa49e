/** Browser tests. test/run.js runs the `parallel` project first, then the `clock` project. */
import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from '../support/browser.js';

const CLOCK_TAG = /@clock/;

export default defineConfig({
    testMatch: '**/*.spec.js',
    forbidOnly: Boolean(process.env.CI),
    fullyParallel: true,
    workers: availableParallelism() >= 4 ? 3 : 2,
    retries: 0,
    timeout: 90_000,
    expect: { timeout: 20_000 },
    reporter: 'list',
    use: {
        launchOptions: getLaunchOptions(),
        actionTimeout: 20_000,
        screenshot: 'only-on-failure',
    },
    projects: [
        { name: 'parallel', grepInvert: CLOCK_TAG, outputDir: '../../test-results/parallel' },
        { name: 'clock', grep: CLOCK_TAG, workers: 1, outputDir: '../../test-results/clock' },
    ],
});
