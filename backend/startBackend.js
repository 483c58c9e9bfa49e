/** Starts the data layer with the entry point's services, once per launch. */
import { once } from 'es-toolkit/function';
import watchConnectivity from './device/watchConnectivity.js';
import { registerServices } from './services/registry.js';
import startSession from './session/startSession.js';

function startBackend(services) {
    registerServices(services);
    watchConnectivity();
    startSession();
}

export default once(startBackend);
