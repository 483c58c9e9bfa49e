/** Deletes every document in the Firestore emulator, without firing triggers. */
import { PROJECT_ID } from '../../dev/project.js';
import { getUrl } from '../../dev/stack/environment.js';
import { runWithoutTriggers } from '../../dev/stack/functionsEmulator.js';
import waitUntil from './waitUntil.js';

export default async function clearDatabase() {
    const url = `${getUrl('firestore')}/emulator/v1/projects/${PROJECT_ID}/databases/(default)/documents`;
    // The request fails while a trigger of earlier work holds a lock.
    await runWithoutTriggers(() =>
        waitUntil(async () => (await fetch(url, { method: 'DELETE' })).ok),
    );
}
