/** Deletes every document and Auth account of the fault tests' project. */
import { getUrl } from '../../../dev/stack/environment.js';

async function sendDelete(emulatorName, path) {
    const url = `${getUrl(emulatorName)}/emulator/v1/projects/${process.env.GCLOUD_PROJECT}/${path}`;
    const response = await fetch(url, { method: 'DELETE' });
    if (!response.ok) throw new Error(`DELETE ${url} returned status ${response.status}.`);
}

export default async function clearProject() {
    await sendDelete('firestore', 'databases/(default)/documents');
    await sendDelete('auth', 'accounts');
}
