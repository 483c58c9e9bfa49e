/** The app's crash reports. */
import recordCrash from './recordCrash.js';

export default { actions: { recordCrash } };
