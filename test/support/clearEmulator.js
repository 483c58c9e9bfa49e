/** Deletes a project's data from the `auth` or `firestore` emulator. */
import { getUrl } from '../../dev/stack/environment.js';
import waitUntil from './waitUntil.js';

const DATA_PATHS = { auth: 'accounts', firestore: 'databases/(default)/documents' };

export default async function clearEmulator(emulatorName, projectId) {
    const url = `${getUrl(emulatorName)}/emulator/v1/projects/${projectId}/${DATA_PATHS[emulatorName]}`;
    // The request fails while earlier work holds a lock.
    await waitUntil(async () => (await fetch(url, { method: 'DELETE' })).ok);
}
