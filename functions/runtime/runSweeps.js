/** Runs every area's clean-ups once, in parallel. */
import runHandlers from './runHandlers.js';

export default async function runSweeps(areas, services) {
    const sweeps = Object.values(areas).flatMap((area) => area.sweeps ?? []);
    await runHandlers(sweeps, { services, now: await services.clock.now() });
}
