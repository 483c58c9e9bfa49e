/** Hands an error to the CrashReporter. */
import { getService } from '../services/registry.js';

export default function recordCrash(error, context) {
    return getService('crashReporter').record(error, context);
}
