/** Points the Admin SDK at a project that has no emulated functions, so only a test fires triggers. */
import { PROJECT_ID } from '../../../dev/project.js';
import '../../../dev/stack/setEmulatorVariables.js';

// Each worker has its own project, because starting a test server clears it.
process.env.GCLOUD_PROJECT = `${PROJECT_ID}-faults-${process.env.JEST_WORKER_ID}`;
