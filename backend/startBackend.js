/** Starts the data layer with the entry point's services, once per launch. */
import { once } from 'es-toolkit/function';
import watchTimeZone from './accounts/watchTimeZone.js';
import watchSessionValidity from './auth/watchSessionValidity.js';
import watchUnhandledErrors from './crashes/watchUnhandledErrors.js';
import watchConnectivity from './device/watchConnectivity.js';
import watchPushToken from './notifications/watchPushToken.js';
import watchDeletedAccounts from './privacy/watchDeletedAccounts.js';
import { defaultCrashReporter } from './services/crashReporter.js';
import { registerServices } from './services/registry.js';
import startSession from './session/startSession.js';

function startBackend(services) {
    registerServices({ crashReporter: defaultCrashReporter, ...services });
    watchUnhandledErrors();
    watchConnectivity();
    watchSessionValidity();
    watchPushToken();
    watchTimeZone();
    watchDeletedAccounts();
    startSession();
}

export default once(startBackend);
