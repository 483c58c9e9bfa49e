/** Deletes every document in the Firestore emulator, without firing triggers. */
import { PROJECT_ID } from '../../dev/project.js';
import { runWithoutTriggers } from '../../dev/stack/functionsEmulator.js';
import clearEmulator from './clearEmulator.js';

export default function clearDatabase() {
    return runWithoutTriggers(() => clearEmulator('firestore', PROJECT_ID));
}
