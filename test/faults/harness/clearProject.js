/** Deletes every document and Auth account of the fault tests' project. */
import clearEmulator from '../../support/clearEmulator.js';

export default async function clearProject() {
    await clearEmulator('firestore', process.env.GCLOUD_PROJECT);
    await clearEmulator('auth', process.env.GCLOUD_PROJECT);
}
