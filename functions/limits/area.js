/** Rate limits on direct writes. The rules cannot count, so they read the triggers' result. */
import { mapValues } from 'es-toolkit';
import createWriteCounter from './createWriteCounter.js';
import writeLimits from './writeLimits.js';

export default { triggers: mapValues(writeLimits, createWriteCounter) };
