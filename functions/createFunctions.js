/** Builds the deployable functions: a callable per area, a trigger per collection, one sweeper. */
import { onSchedule } from 'firebase-functions/scheduler';
import areas from './areas.js';
import addServiceTimeouts from './runtime/addServiceTimeouts.js';
import createCallable from './runtime/createCallable.js';
import createTrigger from './runtime/createTrigger.js';
import listTriggers from './runtime/listTriggers.js';
import runSweeps from './runtime/runSweeps.js';
import defaultServices from './services/defaultServices.js';

const SWEEPER_OPTIONS = { schedule: 'every 5 minutes', timeoutSeconds: 280, memory: '512MiB' };

export default function createFunctions(suppliedServices) {
    const services = addServiceTimeouts({ ...defaultServices, ...suppliedServices });
    const callables = Object.entries(areas)
        .filter(([, area]) => area.actions)
        .map(([areaName, area]) => [areaName, createCallable(area, services)]);
    const triggers = listTriggers(areas).map((trigger) => [
        trigger.collectionName,
        createTrigger(trigger, services),
    ]);
    return {
        api: Object.fromEntries(callables),
        triggers: Object.fromEntries(triggers),
        sweeper: onSchedule(SWEEPER_OPTIONS, () => runSweeps(areas, services)),
    };
}
