/** Controls the running Functions emulator. */
import './setEmulatorVariables.js';
import { utimesSync, watch } from 'node:fs';
import areas from '../../functions/areas.js';
import listTriggers from '../../functions/runtime/listTriggers.js';
import { PROJECT_ID } from '../project.js';
import { getUrl } from './environment.js';
import { SetupError } from './lifecycle.js';

const REGION = 'us-central1';
const UNUSED_COLLECTION_NAME = 'unused';

/** The emulator suffixes a trigger's name with its generation, which only the hub's API changes. */
const addGeneration = (triggerName) => `${triggerName}-0`;

/** Starts one worker for every function, so that no first call waits for a cold start. */
export async function warmFunctions() {
    const { backends } = await (await fetch(`${getUrl('functions')}/backends`)).json();
    const definitions = backends[0].functionTriggers;
    if (definitions.length === 0) {
        throw new SetupError('dev/functions/index.js failed to load. The error is above.');
    }
    await Promise.all(
        definitions.map(async ({ name, eventTrigger }) => {
            const route = eventTrigger ? addGeneration(name) : name;
            const url = `${getUrl('functions')}/${PROJECT_ID}/${REGION}/${route}/__/health`;
            await (await fetch(url)).text();
        }),
    );
}

/** Repeats the request with which the Firebase CLI registered a trigger, which replaces it. */
async function registerTrigger(collectionName, watchedCollectionName) {
    const triggerId = addGeneration(`${REGION}-triggers-${collectionName}`);
    const url = `${getUrl('firestore')}/emulator/v1/projects/${PROJECT_ID}/eventarcTrigger`;
    const response = await fetch(`${url}?eventarcTriggerId=${triggerId}`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({
            eventType: 'google.cloud.firestore.document.v1.written',
            database: '(default)',
            namespace: '(default)',
            document: { value: `${watchedCollectionName}/{id}`, matchType: 'PATH_PATTERN' },
        }),
    });
    if (!response.ok) throw new Error(`Registering ${triggerId} failed: ${await response.text()}`);
}

/**
 * Runs `task` while every trigger watches an unused collection, so that writes emit no events.
 * The hub's disableBackgroundTriggers only discards events, at the cost of an HTTP request each.
 */
export async function runWithoutTriggers(task) {
    const names = listTriggers(areas).map(({ collectionName }) => collectionName);
    await Promise.all(names.map((name) => registerTrigger(name, UNUSED_COLLECTION_NAME)));
    try {
        return await task();
    } finally {
        await Promise.all(names.map((name) => registerTrigger(name, name)));
    }
}

/** The emulator watches only dev/functions/, so a change in functions/ touches the entry there. */
export function reloadFunctionsOnChange() {
    watch('functions', { recursive: true }, () => {
        utimesSync('dev/functions/index.js', new Date(), new Date());
    });
}
