/** Development entry for the Functions emulator: hands the server its stand-ins. */
import createFunctions from '../../functions/createFunctions.js';
import serverServices from '../standIns/serverServices.js';

// The emulator does not run scheduled functions, so dev/start.js runs the sweeps on a timer.
export const { api, triggers } = createFunctions(serverServices);
