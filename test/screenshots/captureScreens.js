/** Runs the tours, a few at a time, and prints their problems. */
import { chromium } from '@playwright/test';
import { flatMapAsync } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { getLaunchOptions } from '../support/browser.js';
import captureTour, { OUTPUT_DIRECTORY } from './captureTour.js';
import listSignedOutTours from './tours/0_signedOut.js';
import listChatTours from './tours/1_chat.js';
import listCreateTours from './tours/1_create.js';
import listHomeTours from './tours/1_home.js';
import listExploreTours from './tours/2_explore.js';
import listProgressTours from './tours/3_progress.js';
import listMeetTours from './tours/4_meet.js';
import listYouTours from './tours/5_you.js';
import listStateTours from './tours/states.js';
import listStressTours from './tours/stress.js';

const PARALLEL_TOUR_COUNT = 4;

// The longest tours are first, so that the parallel runs end together.
const TOUR_LISTS = [
    listStressTours,
    listStateTours,
    listCreateTours,
    listHomeTours,
    listChatTours,
    listYouTours,
    listMeetTours,
    listProgressTours,
    listExploreTours,
    listSignedOutTours,
];

/** Runs the tours whose names contain one of `filters`, or all. Resolves with the problem count. */
export default async function captureScreens(town, filters) {
    const tours = TOUR_LISTS.flatMap((listTours) => listTours(town)).filter(
        ({ name }) => filters.length === 0 || filters.some((filter) => name.includes(filter)),
    );
    const browser = await chromium.launch(getLaunchOptions());

    async function runTour(tour) {
        const position = tour.member?.position ?? town.gymPosition;
        const tourProblems = await captureTour(browser, tour, position);
        console.log([tour.name, ...tourProblems].join('\n    '));
        return tourProblems;
    }

    const problems = await flatMapAsync(tours, runTour, { concurrency: PARALLEL_TOUR_COUNT });
    await browser.close();
    const captureCount = sumBy(tours, ({ captures }) => Object.keys(captures).length);
    console.log(`\n${captureCount} captures in ${OUTPUT_DIRECTORY}, ${problems.length} problems`);
    return problems.length;
}
