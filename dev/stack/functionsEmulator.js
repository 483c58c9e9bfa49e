/** Controls the running Functions emulator. */
import { utimesSync, watch } from 'node:fs';
import { uniqBy } from 'es-toolkit';
import { PROJECT_ID } from '../project.js';
import { getUrl } from './environment.js';
import { SetupError } from './lifecycle.js';

// The emulator suffixes each trigger's name with the number of times triggers were re-enabled.
let triggerGeneration = 0;

/** Starts one worker for every function, so that no first call waits for a cold start. */
export async function warmFunctions() {
    const { backends } = await (await fetch(`${getUrl('functions')}/backends`)).json();
    // The list has one entry per trigger generation.
    const definitions = uniqBy(backends[0].functionTriggers, ({ name }) => name);
    if (definitions.length === 0) {
        throw new SetupError('dev/functions/index.js failed to load. The error is above.');
    }
    await Promise.all(
        definitions.map(async ({ name, region, eventTrigger }) => {
            const route = eventTrigger ? `${name}-${triggerGeneration}` : name;
            const url = `${getUrl('functions')}/${PROJECT_ID}/${region}/${route}/__/health`;
            await (await fetch(url)).text();
        }),
    );
}

/** Runs `task` while Firestore writes fire no triggers. The emulator then restarts its workers. */
export async function runWithoutTriggers(task) {
    await fetch(`${getUrl('hub')}/functions/disableBackgroundTriggers`, { method: 'PUT' });
    try {
        return await task();
    } finally {
        await fetch(`${getUrl('hub')}/functions/enableBackgroundTriggers`, { method: 'PUT' });
        triggerGeneration += 1;
    }
}

/** The emulator watches only dev/functions/, so a change in functions/ touches the entry there. */
export function reloadFunctionsOnChange() {
    watch('functions', { recursive: true }, () => {
        utimesSync('dev/functions/index.js', new Date(), new Date());
    });
}
