/** Browser steps for the Tracker, and a search for health values in what leaves the phone. */
import { unescape } from 'node:querystring';
import { expect } from '@playwright/test';
import { METRICS } from '../../backend/health/metrics.js';
import { adminDb } from './admin.js';

export const DISTINCTIVE_ENTRIES = {
    Steps: '187654',
    'Calories in': '13579',
    'Calories out': '17531',
    Weight: '137.7',
};

// Each value as stored or shown, apart from longer numbers and ids, and the metrics' stored names.
const HEALTH_DATA_PATTERN = new RegExp(
    `(?<![\\w.-]|RID=)(187,?654|13,?579|17,?531|137\\.7)(?!\\w)|${METRICS.filter((metric) => metric !== 'steps').join('|')}`,
);

export function hasHealthData(text) {
    return HEALTH_DATA_PATTERN.test(text);
}

export async function addHealthEntry(page, label, amount, date) {
    await page.getByRole('button', { name: 'Add entry' }).click();
    const sheet = page.getByRole('dialog', { name: 'Add entry' });
    await sheet.getByRole('radio', { name: label }).click();
    await sheet.getByRole('textbox', { name: label }).fill(amount);
    if (date) {
        await sheet.getByLabel('Date').fill(date);
    }
    await sheet.getByRole('button', { name: 'Save' }).click();
    await expect(sheet).toBeHidden();
}

/** Answers the sample source's permission prompt with 'Allow' or 'Deny'. */
export async function connectHealth(page, answer) {
    await page.getByRole('button', { name: /^(Connect health|Reconnect)$/ }).click();
    await page.getByRole('button', { name: answer }).click();
}

/** Returns an array that collects the decoded URL, headers and body of each later request. */
export function recordRequests(page) {
    const requests = [];
    page.context().on('request', (request) => {
        const parts = [request.url(), JSON.stringify(request.headers()), request.postData()];
        requests.push(unescape(parts.join('\n')));
    });
    page.on('websocket', (socket) =>
        socket.on('framesent', ({ payload }) => requests.push(String(payload))),
    );
    return requests;
}

/** Resolves to every Firestore document as text. All collections are top-level. */
export async function dumpFirestore() {
    const collections = await adminDb.listCollections();
    const snapshots = await Promise.all(collections.map((collection) => collection.get()));
    return snapshots.flatMap(({ docs }) =>
        docs.map((document) => `${document.ref.path} ${JSON.stringify(document.data())}`),
    );
}
