/** Holds the services that the entry point passed to App, for backend actions to use. */
import { unconfiguredMediaStore } from './mediaStore.js';
import { unconfiguredNotifier } from './notifier.js';

const DEFAULT_SERVICES = { mediaStore: unconfiguredMediaStore, notifier: unconfiguredNotifier };

let suppliedServices = {};

export function registerServices(services) {
    suppliedServices = services;
}

export function hasService(name) {
    return Boolean(suppliedServices[name]);
}

export function getService(name) {
    return suppliedServices[name] ?? DEFAULT_SERVICES[name];
}

export function getFirebase() {
    return getService('firebase');
}
