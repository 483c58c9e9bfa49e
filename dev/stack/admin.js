/** The Admin SDK, connected to the emulators. Import this before any module from functions/. */
import './setEmulatorVariables.js';

export { auth as adminAuth, db as adminDb } from '../../functions/runtime/firebase.js';
